import { TYPE, type ColorRole, type TypeStyle } from '@bookcubby/design';
import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { themedStyles } from '@/theme';

interface Props extends TextProps {
  type?: TypeStyle;
  color?: ColorRole;
  lines?: number;
  centered?: boolean;
  /** Takes the room that its row has left. */
  grow?: boolean;
}

export function Text(props: Props): ReactNode {
  const { type = 'body', color = 'text', lines, centered, grow, style, ...rest } = props;
  const inks = useInks();
  return (
    <NativeText
      numberOfLines={lines}
      style={[
        types[type],
        inks[color],
        grow ? styles.grow : styles.fit,
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
}

const types = StyleSheet.create(TYPE);

const styles = StyleSheet.create({
  fit: { flexShrink: 1 },
  grow: { flex: 1 },
  centered: { textAlign: 'center' },
});

const useInks = themedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([role, color]) => [role, { color }])),
);
