import type { Space } from '@bookcubby/design';
import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline } from '@/components/basics';

interface Props {
  min: number;
  gap?: Space;
  children: ReactNode;
}

/** Equal columns that fold onto more lines when each would be narrower than `min`. */
export function Columns({ min, gap = 'lg', children }: Props): ReactNode {
  return (
    <Inline wrap gap={gap} align="start">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={[styles.column, { flexBasis: min }]}>
            {child}
          </View>
        ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1 },
});
