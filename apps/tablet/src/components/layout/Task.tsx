import { HEIGHT, SPACE, WIDTH } from '@bookcubby/design';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Inline, Text } from '@/components/basics';
import { useWindowShape } from '@/responsive';
import { dismissToast } from '@/state/toast';
import { themedStyles } from '@/theme';

/** A screen that covers the tabs until a job is done. It holds one pane, or two side by side. */
export function Task({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { left, right, bottom } = useSafeAreaInsets();
  // An earlier Undo could take away the very record that this task is about.
  useEffect(dismissToast, []);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The panes already leave room for the home bar, which the keyboard covers.
      keyboardVerticalOffset={-bottom}
      style={[styles.task, { paddingLeft: left, paddingRight: right }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

interface PaneProps {
  title: string;
  actions?: ReactNode;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  /** The narrower pane, at the left of a wide window. */
  side?: boolean;
  children: ReactNode;
}

export function TaskPane({ title, actions, footer, side, children }: PaneProps): ReactNode {
  const styles = useStyles();
  const { gutter, isSplit } = useWindowShape();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      role="region"
      aria-label={title}
      style={[
        side && isSplit ? styles.side : styles.main,
        { paddingTop: top, paddingBottom: bottom },
      ]}
    >
      <View style={[styles.header, { paddingHorizontal: gutter, paddingTop: gutter }]}>
        <Inline style={styles.column}>
          <Text type="heading" role="heading" lines={1} grow>
            {title}
          </Text>
          {actions}
        </Inline>
      </View>
      <View style={styles.main}>{children}</View>
      {footer && (
        <View style={[styles.footer, { paddingHorizontal: gutter }]}>
          <Inline wrap style={styles.column}>
            {footer}
          </Inline>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  task: { flex: 1, flexDirection: 'row', backgroundColor: colors.card },
  main: { flex: 1 },
  side: {
    width: '40%',
    maxWidth: WIDTH.scannerPane,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
  header: { paddingBottom: SPACE.md },
  footer: { paddingVertical: SPACE.md, borderTopWidth: 1, borderColor: colors.divider },
  column: {
    width: '100%',
    maxWidth: WIDTH.form,
    minHeight: HEIGHT.control,
    alignSelf: 'center',
    justifyContent: 'flex-end',
  },
}));
