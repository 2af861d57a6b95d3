import { SPACE } from '@bookcubby/design';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Tappable, Text, type OnPress } from '@/components/basics';

/** Words that lead somewhere. They take no more room than text, but the touch area is larger. */
export function TextLink({ label, onPress }: { label: string; onPress: OnPress }): ReactNode {
  return (
    <Tappable onPress={onPress} hitSlop={SPACE.md} style={styles.link}>
      <Text color="accent">{label}</Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: { maxWidth: '100%' },
});
