import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, Inline, Line, Stack, TextField } from '@/components';
import { usePickFile } from '@/widgets/files/useOpenFile';
import { WorkbookSelect } from '@/widgets/files/WorkbookSelect';
import type { RosterSource } from './useRosterSource';

export function RosterSourceFields({ source }: { source: RosterSource }): ReactNode {
  const { file, setFile, workbook } = source;
  const pickFile = usePickFile();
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
          <Button
            label="Import a roster file"
            icon="spreadsheet"
            onPress={() => pickFile(setFile)}
          />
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
      {workbook && (
        <WorkbookSelect
          workbook={workbook}
          sheetIndex={source.sheetIndex}
          onSheet={source.setSheetIndex}
          onEncoding={source.setEncoding}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  names: { height: 168 },
});
