import { HEIGHT, RADIUS, SPACE, type ColorRole } from '@bookcubby/design';
import type { ReactNode } from 'react';
import { Icon, Tappable, Text, type IconName, type OnPress } from '@/components/basics';
import { themedStyles } from '@/theme';

const INKS = {
  primary: 'onFill',
  secondary: 'text',
  destructive: 'onFill',
  wary: 'danger',
  link: 'accent',
  plain: 'secondary',
  overPicture: 'onPicture',
} satisfies Record<string, ColorRole>;

export interface ButtonProps {
  label: string;
  /** A fuller name for screen readers, where several buttons have the same label. */
  spokenLabel?: string;
  onPress: OnPress;
  variant?: keyof typeof INKS;
  icon?: IconName;
  iconOnly?: boolean;
  disabled?: boolean;
  /** See `Tappable`. */
  leaves?: boolean;
  /** Shares out the room that its row has left. */
  grow?: boolean;
}

export function Button(props: ButtonProps): ReactNode {
  const {
    label,
    spokenLabel,
    onPress,
    variant = 'secondary',
    icon,
    iconOnly,
    disabled,
    grow,
  } = props;
  const styles = useStyles();
  return (
    <Tappable
      aria-label={spokenLabel ?? label}
      onPress={onPress}
      disabled={disabled}
      leaves={props.leaves}
      style={[styles.button, styles[variant], iconOnly && styles.iconOnly, grow && styles.grow]}
    >
      {icon && <Icon name={icon} color={INKS[variant]} />}
      {!iconOnly && (
        <Text type="strong" color={INKS[variant]} centered>
          {label}
        </Text>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: HEIGHT.control,
    minWidth: HEIGHT.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.md,
  },
  iconOnly: { paddingHorizontal: 0 },
  grow: { flexGrow: 1 },
  primary: { backgroundColor: colors.accentFill },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.divider },
  destructive: { backgroundColor: colors.dangerFill },
  wary: { backgroundColor: colors.dangerTint },
  link: { paddingHorizontal: SPACE.md },
  plain: { paddingHorizontal: SPACE.md },
  overPicture: { backgroundColor: colors.pictureScrim, borderRadius: RADIUS.round },
}));
