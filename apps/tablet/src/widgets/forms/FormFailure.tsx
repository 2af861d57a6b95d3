import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components';

/** A failed save that no one field is to blame for. It takes a line of its own in a footer. */
export function FormFailure({ message }: { message?: string }): ReactNode {
  if (!message) return null;
  return (
    <View style={styles.ownLine}>
      <Notice tone="danger" title={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  ownLine: { width: '100%' },
});
