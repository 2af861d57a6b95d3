import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { Text } from '@/components';
import { useTheme } from '@/theme';

const RADIUS = 45;
const AROUND = 2 * Math.PI * RADIUS;

export function ScoreRing({ score, small }: { score: number; small?: boolean }): ReactNode {
  const { colors } = useTheme();
  const size = small ? 42 : 56;
  return (
    <View style={[styles.middle, { width: size, height: size }]}>
      <Svg viewBox="-50 -50 100 100" width={size} height={size} style={StyleSheet.absoluteFill}>
        <G transform="rotate(-90)" fill="none" strokeWidth={9}>
          <Circle r={RADIUS} stroke={colors.quiet} />
          <Circle
            r={RADIUS}
            stroke={colors.accentFill}
            strokeDasharray={`${(AROUND * score) / 100} ${AROUND}`}
          />
        </G>
      </Svg>
      <Text type={small ? 'label' : 'lead'} allowFontScaling={false}>
        {score}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { alignItems: 'center', justifyContent: 'center' },
});
