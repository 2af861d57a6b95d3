import { SPACE, WIDTH } from '@bookcubby/design';
import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

export interface WindowShape {
  isPhone: boolean;
  isWide: boolean;
  /** The space between a page's edge and its content. */
  gutter: number;
}

/** Layout follows the window, not the device, so split screen and rotation need nothing more. */
export function useWindowShape(): WindowShape {
  const { width } = useWindowDimensions();
  const isPhone = width < WIDTH.roomy;
  return { isPhone, isWide: width >= WIDTH.wide, gutter: isPhone ? SPACE.lg : SPACE.xl };
}

/** The width of the view that is given the handler. A hidden view keeps its last width. */
export function useMeasuredWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [width, ({ nativeEvent: { layout } }) => layout.width && setWidth(layout.width)];
}
