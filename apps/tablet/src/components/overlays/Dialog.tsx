import { RADIUS, SPACE, WIDTH } from '@bookcubby/design';
import { useLayoutEffect, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  TextInput,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Inline, Text } from '@/components/basics';
import { raiseKeyboardOnAndroid } from '@/components/fields';
import { themedStyles } from '@/theme';
import { OverlayContent } from './OverlayContent';

interface Props {
  title: string;
  message?: string;
  actions: ReactNode;
  /** For Back and Escape. A tap outside does nothing, so that it cannot drop typed text. */
  onClose: () => void;
  children?: ReactNode;
}

export function Dialog({ title, message, actions, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  // Android would not tell the dialog about a keyboard that is already up.
  useLayoutEffect(() => {
    if (Platform.OS === 'android') Keyboard.dismiss();
  }, []);
  return (
    <Modal
      aria-label={title}
      onRequestClose={onClose}
      onShow={() => raiseKeyboardOnAndroid(() => TextInput.State.currentlyFocusedInput())}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View
          style={[styles.dialog, { marginTop: top + SPACE.lg, marginBottom: bottom + SPACE.lg }]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text type="subheading" role="heading">
              {title}
            </Text>
            {message ? <Text color="secondary">{message}</Text> : null}
            {children}
          </ScrollView>
          <Inline wrap style={styles.actions}>
            <OverlayContent onClose={onClose}>{actions}</OverlayContent>
          </Inline>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: WIDTH.dialog,
    flexShrink: 1,
    borderRadius: RADIUS.xl,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.raised,
  },
  content: { gap: SPACE.lg, padding: SPACE.xl, paddingBottom: SPACE.sm },
  actions: { justifyContent: 'flex-end', padding: SPACE.xl, paddingTop: SPACE.lg },
}));
