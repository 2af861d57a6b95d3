import { HEIGHT, SPACE, WIDTH } from '@bookcubby/design';
import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

export interface WindowShape {
  isPhone: boolean;
  isWide: boolean;
  /** A phone on its side. */
  isShort: boolean;
  /** Whether a task's two panes stand side by side. */
  isSplit: boolean;
  /** The space between a page's edge and its content. */
  gutter: number;
}

/** Layout follows the window, not the device, so split screen and rotation need nothing more. */
export function useWindowShape(): WindowShape {
  const { width, height } = useWindowDimensions();
  const isPhone = width < WIDTH.roomy;
  const isWide = width >= WIDTH.wide;
  const isShort = height < HEIGHT.roomyWindow;
  const gutter = isPhone || isShort ? SPACE.lg : SPACE.xl;
  return { isPhone, isWide, isShort, isSplit: isWide || (isShort && !isPhone), gutter };
}

/** The width of the view that is given the handler. A hidden view keeps its last width. */
export function useMeasuredWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [width, ({ nativeEvent: { layout } }) => layout.width && setWidth(layout.width)];
}
