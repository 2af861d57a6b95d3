import { RADIUS, SPACE, TONES, type Tone } from '@bookcubby/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/basics';
import { useTheme } from '@/theme';

interface Props {
  label: string;
  tone?: Tone;
  /** For counts and codes. */
  mono?: boolean;
}

export function Badge({ label, tone = 'neutral', mono }: Props): ReactNode {
  const { colors } = useTheme();
  const { ink, ground } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[ground] }]}>
      <Text type={mono ? 'count' : 'label'} color={ink} lines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm + 1,
    paddingVertical: 3,
    borderRadius: RADIUS.round,
  },
});
