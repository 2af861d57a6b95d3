import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Dimensions } from 'react-native';
import { useWindowShape } from '@/responsive';

/** Calls back when the window turns from wide to narrow, or back, with this screen showing. */
export function useOnTurn(callback: () => unknown): void {
  const navigation = useNavigation();
  const { isWide } = useWindowShape();
  const wasShowing = useRef(false);
  const onTurn = useEffectEvent(callback);

  // Noted at once, since a covered screen is frozen and renders the turn only when it shows again.
  useEffect(() => {
    const resizing = Dimensions.addEventListener('change', () => {
      wasShowing.current = navigation.isFocused();
    });
    return () => resizing.remove();
  }, [navigation]);

  useEffect(() => {
    if (wasShowing.current) onTurn();
  }, [isWide]);
}
