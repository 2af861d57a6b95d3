import type { ColorRole } from '@bookcubby/design';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/theme';
import { ICONS, type IconName } from './icons';

interface Props {
  name: IconName;
  color?: ColorRole;
  size?: number;
}

export const Icon = memo(function Icon({ name, color = 'text', size = 20 }: Props): ReactNode {
  const { colors } = useTheme();
  const Drawing = ICONS[name];
  return (
    <View aria-hidden>
      <Drawing color={colors[color]} size={size} strokeWidth={1.9} />
    </View>
  );
});
