import { SPACE, type Space } from '@bookcubby/design';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  gap?: Space;
  align?: 'start' | 'center' | 'end' | 'stretch';
  /** Takes the room that its parent has left. */
  grow?: boolean;
}

/** Children from top to bottom. */
export function Stack({ gap = 'none', align, grow, style, ...rest }: Props): ReactNode {
  return <View style={[gaps[gap], align && styles[align], grow && styles.grow, style]} {...rest} />;
}

/** Children side by side. */
export function Inline({ wrap, style, ...rest }: Props & { wrap?: boolean }): ReactNode {
  return (
    <Stack gap="sm" align="center" style={[styles.row, wrap && styles.wrap, style]} {...rest} />
  );
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACE).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
  start: { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  end: { alignItems: 'flex-end' },
  stretch: { alignItems: 'stretch' },
});
