import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/ThemeContext';
import {
  fontFamilies,
  type FontWeight,
  MAX_FONT_SCALE,
  type TextVariant,
  textVariants,
} from '../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
  /** Uses digits of equal width, for amounts in columns. */
  isTabular?: boolean;
  /** Shrinks the text to one line instead of wrapping it. */
  fitsOneLine?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  weight,
  align,
  isTabular,
  fitsOneLine,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...(fitsOneLine && { numberOfLines: 1, adjustsFontSizeToFit: true })}
      {...textProps}
      style={[
        textVariants[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
