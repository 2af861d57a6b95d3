import { RADIUS } from '@bookcubby/design';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/basics';
import { themedStyles } from '@/theme';

function initials(name: string): string {
  const letters = name.split(' ').flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}

export function Avatar({ name, large }: { name: string; large?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, large && styles.large]}>
      <Text type={large ? 'heading' : 'label'} color="accent" allowFontScaling={false}>
        {initials(name)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.accentVeil,
  },
  large: { width: 64, height: 64 },
}));
