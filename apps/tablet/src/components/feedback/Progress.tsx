import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Inline, Stack, Text } from '@/components/basics';
import { Button } from '@/components/controls';
import { Meter } from './Meter';

interface Props {
  label: string;
  fraction: number;
  onCancel?: () => void;
}

export function Progress({ label, fraction, onCancel }: Props): ReactNode {
  return (
    <Inline gap="lg" style={styles.ownLine}>
      <Stack gap="sm" grow>
        <Inline>
          <Text type="label" grow>
            {label}
          </Text>
          <Text type="count" color="secondary">
            {Math.round(fraction * 100)}%
          </Text>
        </Inline>
        <Meter label={label} fraction={fraction} />
      </Stack>
      {onCancel && <Button label="Cancel" onPress={onCancel} />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  ownLine: { width: '100%' },
});
