import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, Inline, Line, Select, Stack, TextField } from '@/components';
import type { RosterSource } from './useRosterSource';

export function RosterSourceFields({ source }: { source: RosterSource }): ReactNode {
  const { file, setFile } = source;
  if (!file) {
    return (
      <Stack gap="sm">
        <TextField
          label="Names"
          placeholder="Paste or type one name on each line"
          multiline
          autoFocus
          autoCapitalize="words"
          value={source.text}
          onChange={source.setText}
          style={styles.names}
        />
        <Inline>
          <Button label="Import a roster file" icon="spreadsheet" onPress={source.pickFile} />
        </Inline>
      </Stack>
    );
  }
  return (
    <>
      <Card>
        <Line icon="spreadsheet" label={file.name}>
          <Button label="Remove" variant="link" onPress={() => setFile(null)} />
        </Line>
      </Card>
      {file.workbook.sheets.length > 1 && (
        <Select
          label="Sheet"
          options={file.workbook.sheets.map(({ name }, index) => ({ value: index, label: name }))}
          value={file.sheetIndex}
          onChange={(sheetIndex) => setFile({ ...file, sheetIndex })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  names: { height: 168 },
});
