import type { ReactElement } from 'react';

import { CountBadge } from './CountBadge';
import { ScalePressable } from './ScalePressable';
import type { Icon } from '../theme/icons';
import { radii, sizes } from '../theme/metrics';
import { createStylesHook, useColors } from '../theme/ThemeContext';

interface IconButtonProps {
  icon: Icon;
  label: string;
  onPress: () => unknown;
  /** `filled` is the round header button; `plain` has no background. */
  variant?: 'filled' | 'plain';
  iconSize?: number;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon: ButtonIcon,
  label,
  onPress,
  variant = 'filled',
  iconSize = sizes.icon,
  badgeCount = 0,
  isDisabled,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const enabledColor = variant === 'filled' ? colors.textPrimary : colors.textSecondary;
  return (
    <ScalePressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variant === 'filled' && styles.filled]}
    >
      <ButtonIcon size={iconSize} color={isDisabled ? colors.outlineStrong : enabledColor} />
      <CountBadge count={badgeCount} />
    </ScalePressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { borderRadius: radii.full, backgroundColor: colors.surface },
}));
