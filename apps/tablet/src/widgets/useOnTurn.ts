import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useWindowShape } from '@/responsive';

/** Calls back when the window turns from wide to narrow, or back, with this screen showing. */
export function useOnTurn(callback: () => unknown): void {
  const navigation = useNavigation();
  const { isWide } = useWindowShape();
  const wasWide = useRef(isWide);
  const onTurn = useEffectEvent(() => navigation.isFocused() && callback());
  useEffect(() => {
    if (wasWide.current !== isWide) onTurn();
    wasWide.current = isWide;
  }, [isWide]);
}
