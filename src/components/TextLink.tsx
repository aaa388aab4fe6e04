import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { ScalePressable } from './ScalePressable';
import { spacing } from '../theme/metrics';

interface TextLinkProps {
  label: string;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  onPress: () => unknown;
}

/** A small inline action. */
export function TextLink({
  label,
  accessibilityLabel,
  isDisabled,
  onPress,
}: TextLinkProps): ReactElement {
  return (
    <ScalePressable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      hitSlop={spacing.lg}
      onPress={() => onPress()}
    >
      <AppText
        variant="secondary"
        weight="semibold"
        color={isDisabled ? 'textSecondary' : 'primaryText'}
      >
        {label}
      </AppText>
    </ScalePressable>
  );
}
