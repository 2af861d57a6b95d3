import { HEIGHT, RADIUS, SPACE, WIDTH } from '@bookcubby/design';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Inline, Tappable, Text, useSpoken } from '@/components/basics';
import { useWindowShape } from '@/responsive';
import { dismissToast, useToast } from '@/state/toast';
import { themedStyles } from '@/theme';

const SHOWN_MS = 7000;
/** Clears the bottom bar and a form's footer. */
const LIFT = 88;

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { isWide } = useWindowShape();
  const toast = useToast();
  useSpoken(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(dismissToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.layer}>
      <View
        role="status"
        style={[
          styles.slot,
          isWide && styles.corner,
          { marginBottom: bottom + (isWide ? SPACE.lg : LIFT) },
        ]}
      >
        {toast && (
          <Inline gap="none" style={styles.toast}>
            {toast.isFailure ? (
              <Icon name="alert" color="dangerOnPicture" />
            ) : (
              <Icon name="done" color="goodOnPicture" />
            )}
            <Text color="onToast" style={styles.message} lines={4}>
              {toast.message}
            </Text>
            {toast.onUndo && (
              <Tappable onPress={toast.onUndo} style={styles.action}>
                <Text type="strong" color="accentOnToast">
                  Undo
                </Text>
              </Tappable>
            )}
            <Tappable aria-label="Hide message" onPress={dismissToast} style={styles.action}>
              <Icon name="close" size={18} color="onToast" />
            </Tappable>
          </Inline>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  slot: {
    width: '100%',
    maxWidth: WIDTH.sheet,
    alignItems: 'center',
    paddingHorizontal: SPACE.lg,
    pointerEvents: 'box-none',
  },
  // Under the rail or the scanner, where there is least to tap.
  corner: {
    alignSelf: 'flex-start',
    width: '40%',
    maxWidth: WIDTH.scannerPane,
    alignItems: 'flex-start',
  },
  toast: {
    maxWidth: '100%',
    paddingLeft: SPACE.lg,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.toast,
  },
  message: { margin: SPACE.md },
  action: {
    minWidth: HEIGHT.control,
    minHeight: HEIGHT.line,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
  },
}));
