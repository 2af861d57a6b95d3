import { useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

/** If it gives a promise, more taps are ignored until that settles. */
export type OnPress = () => unknown;

interface Props extends Omit<PressableProps, 'onPress' | 'style'>, Pick<ViewProps, 'style'> {
  onPress: OnPress;
}

export function Tappable({ onPress, style, disabled, role = 'button', ...rest }: Props): ReactNode {
  const isBusy = useRef(false);

  function press(): void {
    if (isBusy.current) return;
    const outcome = onPress();
    if (!(outcome instanceof Promise)) return;
    isBusy.current = true;
    void outcome.finally(() => (isBusy.current = false));
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
