import type { DeviceState } from '@bookcubby/records';
import type { ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { ThemeContext, THEMES } from '.';

interface Props {
  appearance: DeviceState['appearance'];
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: Props): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ThemeContext value={THEMES[scheme]}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
