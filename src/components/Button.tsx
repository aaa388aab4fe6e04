import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { ScalePressable } from './ScalePressable';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import type { ColorName } from '../theme/colors';
import type { Icon } from '../theme/icons';
import { opacities, radii, sizes, spacing } from '../theme/metrics';
import { useColors } from '../theme/ThemeContext';

type ButtonVariant = 'primary' | 'tonal' | 'outlined' | 'dark' | 'destructive' | 'text';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { text: ColorName; fill?: ColorName; border?: ColorName }
> = {
  primary: { text: 'onPrimary', fill: 'primary' },
  tonal: { text: 'primaryText', fill: 'primaryContainer' },
  outlined: { text: 'textPrimary', border: 'outlineStrong' },
  dark: { text: 'onDark', fill: 'navigationBackground' },
  destructive: { text: 'onPrimary', fill: 'error' },
  text: { text: 'primaryText' },
};

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: Icon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Shares the width of a row with its siblings. */
  isFlexible?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: ButtonIcon,
  isDisabled = false,
  isLoading = false,
  isFlexible,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const isNarrowWindow = useIsNarrowWindow();
  const hasRoomForIcon = !isFlexible || !isNarrowWindow;
  const { text, fill, border } = VARIANT_COLORS[variant];
  return (
    <ScalePressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        border && { borderColor: colors[border], borderWidth: sizes.focusBorder },
        isDisabled && styles.disabled,
        isFlexible && styles.flexible,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[text]} />}
      {!isLoading && hasRoomForIcon && ButtonIcon && (
        <ButtonIcon size={sizes.icon} color={colors[text]} />
      )}
      <AppText variant="heading" weight="semibold" color={text} align="center" style={styles.label}>
        {label}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: opacities.disabled },
  flexible: { flex: 1 },
});
