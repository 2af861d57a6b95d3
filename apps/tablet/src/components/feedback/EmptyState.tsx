import { RADIUS, SPACE, TONES, WIDTH, type Tone } from '@bookcubby/design';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, Inline, Stack, Text, type IconName } from '@/components/basics';
import { useWindowShape } from '@/responsive';
import { useTheme } from '@/theme';

interface Props {
  title: string;
  message: string;
  icon?: IconName;
  /** Stands in place of the icon. */
  picture?: ReactNode;
  tone?: Tone;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState(props: Props): ReactNode {
  const { title, message, icon = 'info', picture, tone = 'accent', children } = props;
  const { colors } = useTheme();
  const { isShort } = useWindowShape();
  return (
    <ScrollView contentContainerStyle={styles.middle} keyboardShouldPersistTaps="handled">
      <Stack gap="xl" align="center" style={styles.column}>
        {!isShort &&
          (picture ?? (
            <View style={[styles.tile, { backgroundColor: colors[TONES[tone].ground] }]}>
              <Icon name={icon} size={32} color={TONES[tone].ink} />
            </View>
          ))}
        <Stack gap="sm">
          <Text type="heading" role="heading" centered>
            {title}
          </Text>
          <Text color="secondary" centered>
            {message}
          </Text>
        </Stack>
        <Inline wrap style={styles.actions}>
          {children}
        </Inline>
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.xl,
  },
  column: { width: '100%', maxWidth: WIDTH.dialog, paddingHorizontal: SPACE.lg },
  tile: { padding: SPACE.xl, borderRadius: RADIUS.xl },
  actions: { justifyContent: 'center' },
});
