import { RADIUS, SPACE, WIDTH } from '@bookcubby/design';
import { useEffect, useRef, type ReactNode } from 'react';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';
import { Inline, Stack, Text } from '@/components/basics';
import { Button } from '@/components/controls';
import { themedStyles, useTheme } from '@/theme';
import { OverlayContent } from './OverlayContent';

export interface SheetProps {
  title: string;
  detail?: string;
  onClose: () => void;
}

const BRISK = { stiffness: 900, damping: 60, mass: 1, overshootClamping: true };
/** The Close button does the backdrop's job for keyboards and screen readers. */
const TOUCH_ONLY = { accessible: false, tabIndex: -1, 'aria-hidden': true } as const;

export function Sheet(props: SheetProps & { children: ReactNode }): ReactNode {
  const { title, detail, onClose, children } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const sheet = useRef<ActionSheetRef>(null);
  useEffect(() => sheet.current?.show(), []);
  return (
    <ActionSheet
      ref={sheet}
      onClose={onClose}
      openAnimationConfig={BRISK}
      overlayColor={colors.backdrop}
      defaultOverlayOpacity={1}
      backdropProps={TOUCH_ONLY}
      overdrawEnabled={false}
      disableElevation
      containerStyle={styles.sheet}
    >
      <Inline style={styles.header}>
        <Stack grow>
          <Text type="subheading" role="heading" lines={2}>
            {title}
          </Text>
          {detail ? (
            <Text type="small" color="secondary">
              {detail}
            </Text>
          ) : null}
        </Stack>
        <Button label="Close" icon="close" iconOnly variant="plain" onPress={onClose} />
      </Inline>
      <OverlayContent onClose={onClose}>{children}</OverlayContent>
    </ActionSheet>
  );
}

const useStyles = themedStyles((colors) => ({
  sheet: {
    width: '100%',
    maxWidth: WIDTH.sheet,
    alignSelf: 'center',
    paddingHorizontal: SPACE.sm,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.raised,
  },
  header: { paddingLeft: SPACE.lg, paddingTop: SPACE.lg, paddingBottom: SPACE.sm },
}));
