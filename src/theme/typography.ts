import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

export const fontAssets = { Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

export const fontFamilies = {
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} satisfies Record<string, keyof typeof fontAssets>;

const { medium, bold } = fontFamilies;

export const textVariants = {
  display: { fontFamily: bold, fontSize: 38, lineHeight: 46, letterSpacing: -1.2 },
  amount: { fontFamily: bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.8 },
  title: { fontFamily: bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
  subtitle: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
  heading: { fontFamily: bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: medium, fontSize: 15, lineHeight: 20 },
  secondary: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: medium, fontSize: 11, lineHeight: 14, letterSpacing: -0.1 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
export type FontWeight = keyof typeof fontFamilies;

export const MAX_FONT_SCALE = 1.6;
