import { FONT } from '@bookcubby/design';
import { GeistMono_500Medium } from '@expo-google-fonts/geist-mono/500Medium';
import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import { SpaceGrotesk_600SemiBold } from '@expo-google-fonts/space-grotesk/600SemiBold';

export const FONT_FILES = {
  [FONT.heading]: SpaceGrotesk_600SemiBold,
  [FONT.regular]: Geist_400Regular,
  [FONT.medium]: Geist_500Medium,
  [FONT.semibold]: Geist_600SemiBold,
  [FONT.mono]: GeistMono_500Medium,
};
