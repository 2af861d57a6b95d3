import { HEIGHT, SPACE } from '@bookcubby/design';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { Icon, Stack, Tappable, Text, type IconName, type OnPress } from '@/components/basics';

export interface LineProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-checked' | 'aria-expanded'
> {
  label: string;
  detail?: string;
  icon?: IconName;
  leading?: ReactNode;
  onPress?: OnPress;
  destructive?: boolean;
  disabled?: boolean;
  /** What stands at the end of the line. */
  children?: ReactNode;
}

/** One line of a card, a menu or a list of choices. */
export function Line(props: LineProps): ReactNode {
  const { label, detail, icon, leading, onPress, destructive, children, ...state } = props;
  const content = (
    <>
      {icon ? <Icon name={icon} color={destructive ? 'danger' : 'secondary'} /> : leading}
      <Stack grow>
        <Text type="strong" color={destructive ? 'danger' : 'text'} lines={2}>
          {label}
        </Text>
        {detail ? (
          <Text type="small" color="secondary">
            {detail}
          </Text>
        ) : null}
      </Stack>
      {children}
    </>
  );
  if (!onPress) return <View style={styles.line}>{content}</View>;
  return (
    <Tappable onPress={onPress} style={styles.line} {...state}>
      {content}
    </Tappable>
  );
}

/** A line that leads somewhere. */
export function LinkLine({ value, ...line }: LineProps & { value?: string }): ReactNode {
  return (
    <Line {...line}>
      {value ? (
        <Text type="code" color="secondary">
          {value}
        </Text>
      ) : null}
      <Icon name="forward" size={18} color="secondary" />
    </Line>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: HEIGHT.line,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
});
