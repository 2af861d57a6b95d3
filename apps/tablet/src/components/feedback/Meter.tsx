import { RADIUS, type ColorRole } from '@bookcubby/design';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles, useTheme } from '@/theme';

interface Props {
  label: string;
  fraction: number;
  color?: ColorRole;
}

export function Meter({ label, fraction, color = 'accentFill' }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 8, borderRadius: RADIUS.round, backgroundColor: colors.quiet },
}));
