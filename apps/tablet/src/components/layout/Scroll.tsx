import { SPACE, WIDTH, type Space } from '@bookcubby/design';
import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Stack } from '@/components/basics';
import { useWindowShape } from '@/responsive';

interface Props {
  gap?: Space;
  /** For a parent that has no gutters of its own. */
  inset?: boolean;
  fullWidth?: boolean;
  /** It goes back to the top when this changes. */
  rewindOn?: unknown;
  children: ReactNode;
}

/** A scrolling column, no wider than is easy to read. */
export function Scroll({ gap = 'xl', inset, fullWidth, rewindOn, children }: Props): ReactNode {
  const { gutter } = useWindowShape();
  const scroll = useRef<ScrollView>(null);
  useEffect(() => void scroll.current?.scrollTo({ y: 0, animated: false }), [rewindOn]);
  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      style={!inset && { marginHorizontal: -gutter }}
      contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
    >
      <Stack gap={gap} style={!fullWidth && styles.column}>
        {children}
      </Stack>
    </ScrollView>
  );
}

/** The same column for content that does its own scrolling. */
export function Gutters({ children }: { children: ReactNode }): ReactNode {
  const { gutter } = useWindowShape();
  return (
    <Stack grow style={{ paddingHorizontal: gutter }}>
      <Stack gap="md" grow style={styles.column}>
        {children}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: SPACE.xs, paddingBottom: SPACE.xl },
  column: { flexGrow: 1, width: '100%', maxWidth: WIDTH.form, alignSelf: 'center' },
});
