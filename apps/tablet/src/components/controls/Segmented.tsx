import { HEIGHT, RADIUS, SPACE } from '@bookcubby/design';
import { formatCount } from '@bookcubby/rules';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable, Text } from '@/components/basics';
import { useWindowShape } from '@/responsive';
import { themedStyles } from '@/theme';

export interface Segment<Value> {
  value: Value;
  label: string;
  count?: number;
  /** A count above zero calls for attention. */
  urgent?: boolean;
}

interface Props<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string>(props: Props<Value>): ReactNode {
  const styles = useStyles();
  const { isPhone } = useWindowShape();
  return (
    <View role="tablist" aria-label={props.label} style={styles.track}>
      {props.segments.map(({ value, label, count, urgent }) => {
        const isChosen = value === props.value;
        const isUrgent = urgent && Boolean(count);
        return (
          <Tappable
            key={value}
            role="tab"
            aria-selected={isChosen}
            onPress={() => props.onChange(value)}
            style={styles.touchArea}
          >
            <View style={[styles.segment, isPhone && styles.tight, isChosen && styles.chosen]}>
              <Text type={isPhone ? 'label' : 'strong'} color={isChosen ? 'text' : 'secondary'}>
                {label}
              </Text>
              {count !== undefined && (
                <View style={isUrgent && styles.urgent}>
                  <Text type="count" color={isUrgent ? 'danger' : 'secondary'}>
                    {formatCount(count)}
                  </Text>
                </View>
              )}
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.md,
    backgroundColor: colors.quiet,
  },
  touchArea: { flexGrow: 1, flexShrink: 1, minHeight: HEIGHT.control, paddingVertical: SPACE.xs },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.sm,
  },
  tight: { paddingHorizontal: SPACE.sm, gap: SPACE.xs },
  chosen: { backgroundColor: colors.card },
  urgent: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.round,
    backgroundColor: colors.dangerTint,
  },
}));
