import { HEIGHT, RADIUS, SPACE } from '@bookcubby/design';
import { formatCount } from '@bookcubby/rules';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, Tappable, Text, type IconName, type OnPress } from '@/components/basics';
import { useWindowShape } from '@/responsive';
import { themedStyles } from '@/theme';

interface Props {
  label: string;
  spokenLabel?: string;
  onPress: OnPress;
  /** A toggle is on or off, a menu opens choices, and an action just happens. */
  kind?: 'toggle' | 'menu' | 'action';
  active?: boolean;
  icon?: IconName;
  count?: number;
  disabled?: boolean;
}

export function Chip(props: Props): ReactNode {
  const { label, onPress, kind = 'action', active, icon, count, disabled } = props;
  const styles = useStyles();
  const ink = active ? 'accent' : 'text';
  const leadingIcon = kind === 'toggle' && active ? 'check' : icon;
  return (
    <Tappable
      aria-label={props.spokenLabel}
      onPress={onPress}
      disabled={disabled}
      style={styles.touchArea}
      {...(kind === 'toggle' && { role: 'checkbox', 'aria-checked': Boolean(active) })}
    >
      <View style={[styles.chip, active && styles.active]}>
        {leadingIcon && <Icon name={leadingIcon} size={16} color={ink} />}
        <Text type="label" color={ink} lines={1}>
          {label}
        </Text>
        {count !== undefined && (
          <Text type="count" color={active ? 'accent' : 'secondary'}>
            {formatCount(count)}
          </Text>
        )}
        {kind === 'menu' && <Icon name="expand" size={16} color={ink} />}
      </View>
    </Tappable>
  );
}

/** One line of chips, which scrolls out to the page's edges when it is too long. */
export function ChipBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { gutter } = useWindowShape();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.bar, { marginHorizontal: -gutter }]}
      contentContainerStyle={[styles.barContent, { paddingHorizontal: gutter }]}
    >
      {children}
    </ScrollView>
  );
}

/** Chips on as many lines as they need. */
export function ChipCloud({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.cloud}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  touchArea: { minHeight: HEIGHT.control, maxWidth: 280, justifyContent: 'center' },
  chip: {
    minHeight: HEIGHT.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  active: { backgroundColor: colors.accentTint, borderColor: colors.accentTint },
  bar: { flexGrow: 0, flexShrink: 0, marginVertical: -SPACE.xs },
  barContent: { flexGrow: 1, gap: SPACE.sm },
  cloud: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
}));
