import { useRef, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type ViewProps,
} from 'react-native';

/** If it gives a promise, more taps are ignored until that settles. */
export type OnPress = () => unknown;

interface Props extends Omit<PressableProps, 'onPress' | 'style'>, Pick<ViewProps, 'style'> {
  onPress: OnPress;
  /** It goes once tapped, and the next of its kind may slide under the finger. */
  leaves?: boolean;
}

const DOUBLE_TAP_MS = 300;
const FINGER_WIDTH = 24;
let lastLeaving = { at: 0, pageY: 0 };

/** Whether this is the second half of a double tap whose first half took a row away. */
function isEcho({ nativeEvent: { pageY } }: GestureResponderEvent): boolean {
  const previous = lastLeaving;
  lastLeaving = { at: Date.now(), pageY };
  return (
    lastLeaving.at - previous.at < DOUBLE_TAP_MS && Math.abs(pageY - previous.pageY) < FINGER_WIDTH
  );
}

export function Tappable(props: Props): ReactNode {
  const { onPress, leaves, style, disabled, role = 'button', ...rest } = props;
  const isBusy = useRef(false);

  function press(event: GestureResponderEvent): void {
    if (isBusy.current || (leaves && isEcho(event))) return;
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
