import { HEIGHT, RADIUS, SPACE, TONES, type Tone } from '@bookcubby/design';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Inline, Stack, Text, useSpoken, type IconName } from '@/components/basics';
import { useTheme } from '@/theme';

interface Props {
  title: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  /** Buttons for what to do about it. */
  children?: ReactNode;
}

export function Notice({ title, detail, tone = 'accent', icon, children }: Props): ReactNode {
  const { colors } = useTheme();
  const { ink, ground } = TONES[tone];
  const isAlarm = tone === 'warning' || tone === 'danger';
  useSpoken(isAlarm ? title : undefined);
  return (
    <Inline
      wrap
      role={isAlarm ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[ground] }]}
    >
      <Inline gap="md" style={styles.words}>
        <Icon name={icon ?? (isAlarm ? 'alert' : 'info')} color={ink} />
        <Stack grow>
          <Text type="strong" color={ink}>
            {title}
          </Text>
          {detail ? <Text type="small">{detail}</Text> : null}
        </Stack>
      </Inline>
      {children}
    </Inline>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: HEIGHT.control,
    justifyContent: 'flex-end',
    paddingLeft: SPACE.lg,
    padding: SPACE.md,
    borderRadius: RADIUS.lg,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
});
