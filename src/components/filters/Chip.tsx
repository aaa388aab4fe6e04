import { type ReactElement, use } from 'react';

import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { playSelectionHaptic } from '../../services/feedback';
import { ChevronDownIcon, type Icon } from '../../theme/icons';
import { radii, sizes, spacing } from '../../theme/metrics';
import { createStylesHook, useColors } from '../../theme/ThemeContext';
import { AppText } from '../AppText';
import { Row } from '../layout/Stack';
import { DetailPaneContext } from '../layout/TwoPane';
import { ScalePressable } from '../ScalePressable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: Icon;
  isSelected?: boolean;
  /** Shows a chevron, for a chip that opens a sheet. */
  opensSheet?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon: ChipIcon,
  isSelected,
  opensSheet,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const isInDetailPane = use(DetailPaneContext);
  const isNarrowWindow = useIsNarrowWindow();
  const textColor = isSelected ? 'surface' : 'textPrimary';
  return (
    <ScalePressable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={styles.touchTarget}
    >
      <Row
        style={[
          styles.chip,
          isNarrowWindow && styles.narrow,
          isInDetailPane && styles.tinted,
          isSelected && styles.selected,
        ]}
      >
        {ChipIcon && !isNarrowWindow && (
          <ChipIcon size={sizes.iconSmall} color={colors[textColor]} />
        )}
        <AppText
          variant="secondary"
          weight="semibold"
          color={textColor}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {opensSheet && <ChevronDownIcon size={sizes.iconSmall} color={colors.textSecondary} />}
      </Row>
    </ScalePressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  touchTarget: { minHeight: sizes.touchTarget, flexShrink: 1, justifyContent: 'center' },
  chip: {
    minHeight: sizes.chip,
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.chip,
    backgroundColor: colors.surface,
  },
  narrow: { gap: spacing.xs, paddingHorizontal: spacing.sm + spacing.xxs },
  tinted: { backgroundColor: colors.inputBackground },
  selected: { backgroundColor: colors.textPrimary },
  label: { flexShrink: 1 },
}));
