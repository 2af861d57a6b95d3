import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';
import { useTheme } from '@/theme';

const SPINES = [
  { x: 15, y: 22, width: 9, height: 32, lean: 0 },
  { x: 26, y: 17, width: 10, height: 37, lean: 0 },
  { x: 47.5, y: 20.4, width: 9, height: 34, lean: -17 },
];

export function Logo({ size = 44 }: { size?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="img" aria-label="Bookcubby">
      <Svg width={size} height={size} viewBox="0 0 72 72">
        <Rect width={72} height={72} rx={17} fill={colors.accentFill} />
        {SPINES.map(({ x, y, width, height, lean }) => (
          <G key={x} transform={`rotate(${lean} ${x} ${y + height})`} fill={colors.accentFill}>
            <Rect x={x} y={y} width={width} height={height} rx={2} fill={colors.onFill} />
            <Rect x={x + 2} y={y + 4.5} width={width - 4} height={1.8} rx={0.9} />
            <Rect x={x + 2} y={y + height - 6.3} width={width - 4} height={1.8} rx={0.9} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
