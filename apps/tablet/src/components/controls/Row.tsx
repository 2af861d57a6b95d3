import { HEIGHT, SPACE } from '@bookcubby/design';
import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import { Tappable, Text, type OnPress } from '@/components/basics';
import { useWindowShape } from '@/responsive';
import { themedStyles } from '@/theme';
import { CheckMark } from './CheckMark';

export interface RowProps {
  picture: ReactNode;
  title: string;
  detail?: string;
  detailLines?: number;
  /** Goes under the detail. */
  extra?: ReactNode;
  /** Facts at the end of the row, which are part of what is tapped. */
  children?: ReactNode;
  /** Buttons after those, which are not. */
  actions?: ReactNode;
  /** On a phone, the buttons go on a line of their own. */
  actionsWrap?: boolean;
  onPress?: OnPress;
  spokenLabel?: string;
  current?: boolean;
  /** Makes the row a check box. */
  checked?: boolean;
}

export function checkboxRole(checked: boolean | undefined): AccessibilityProps {
  return checked === undefined ? {} : { role: 'checkbox', 'aria-checked': checked };
}

/** A list's row, with a picture. */
export function Row(props: RowProps): ReactNode {
  const { picture, title, detail, extra, children, actions, onPress, current, checked } = props;
  const styles = useStyles();
  const { isPhone } = useWindowShape();
  const style = [
    styles.row,
    (current || checked) && styles.lit,
    !!actions && (isPhone && props.actionsWrap ? styles.aboveActions : styles.beforeActions),
  ];
  const content = (
    <>
      {checked !== undefined && <CheckMark checked={checked} />}
      {picture}
      <View style={styles.words}>
        <Text type="strong" lines={2}>
          {title}
        </Text>
        {detail ? (
          <Text type="small" color="secondary" lines={props.detailLines ?? 1}>
            {detail}
          </Text>
        ) : null}
        {extra}
      </View>
      {children}
    </>
  );
  const main = onPress ? (
    <Tappable
      aria-label={props.spokenLabel}
      onPress={onPress}
      style={style}
      {...checkboxRole(checked)}
    >
      {content}
    </Tappable>
  ) : (
    <View style={style}>{content}</View>
  );
  if (!actions) return main;
  return (
    <View style={[styles.withActions, isPhone && props.actionsWrap && styles.wrapped]}>
      {main}
      {actions}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: HEIGHT.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    outlineOffset: -2,
  },
  lit: { backgroundColor: colors.accentTint },
  words: { flex: 1 },
  beforeActions: { flex: 1, paddingRight: SPACE.xs },
  aboveActions: { width: '100%' },
  wrapped: { flexWrap: 'wrap', justifyContent: 'flex-end', paddingBottom: SPACE.sm },
  withActions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingRight: SPACE.sm,
  },
}));
