import { SPACE } from '@bookcubby/design';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Line, type LineProps } from '@/components/controls';
import { useCloseThen } from './OverlayContent';
import { Sheet, type SheetProps } from './Sheet';

export function MenuSheet({ children, ...sheet }: SheetProps & { children: ReactNode }): ReactNode {
  return (
    <Sheet {...sheet}>
      <ScrollView contentContainerStyle={styles.items}>{children}</ScrollView>
    </Sheet>
  );
}

/** Closes its sheet, and then acts. */
export function MenuItem({ onPress, ...line }: LineProps): ReactNode {
  const closeThen = useCloseThen();
  return <Line onPress={() => closeThen(onPress)} {...line} />;
}

const styles = StyleSheet.create({
  items: { paddingBottom: SPACE.lg },
});
