import { SPACE, TYPE } from '@bookcubby/design';
import type { LetterStop } from '@bookcubby/rules';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Tappable, Text } from '@/components';

interface Props {
  stops: readonly LetterStop[];
  onJump: (index: number) => void;
}

/** A column of letters to tap, or to run a finger along. */
export function LetterIndex({ stops, onJump }: Props): ReactNode {
  const column = useRef<View>(null);
  const [room, setRoom] = useState(Infinity);
  // A short column prints every second or third letter. A finger still passes them all.
  const step = Math.max(1, Math.ceil((stops.length * TYPE.caption.lineHeight) / room));

  function follow({ nativeEvent: { pageY } }: GestureResponderEvent): void {
    column.current?.measureInWindow((_left, top, _width, height) => {
      const stop = stops[Math.floor(((pageY - top) / height) * stops.length)];
      if (stop) onJump(stop.index);
    });
  }

  return (
    <View
      ref={column}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
      onMoveShouldSetResponderCapture={() => true}
      onResponderGrant={follow}
      onResponderMove={follow}
      style={[styles.column, { maxHeight: stops.length * SPACE.xxl }]}
    >
      {stops
        .filter((_, i) => i % step === 0)
        .map(({ letter, index }) => (
          <Tappable
            key={letter}
            aria-label={`Jump to ${letter}`}
            onPress={() => onJump(index)}
            style={styles.letter}
          >
            <Text type="caption" color="accent" allowFontScaling={false}>
              {letter}
            </Text>
          </Tappable>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: SPACE.xxl, marginRight: -SPACE.lg, marginBottom: SPACE.lg },
  letter: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingLeft: SPACE.xs },
});
