import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { ChevronRightIcon, type Icon } from '../../theme/icons';
import { radii, sizes, spacing } from '../../theme/metrics';
import { createStylesHook, useColors } from '../../theme/ThemeContext';
import { AppText } from '../AppText';
import { Column, Row } from '../layout/Stack';
import { ScalePressable } from '../ScalePressable';

interface ListRowProps {
  title: ReactNode;
  subtitle?: ReactNode;
  /** A plain icon. Use `leading` for an icon tile or an avatar. */
  icon?: Icon;
  leading?: ReactNode;
  trailing?: ReactNode;
  color?: ColorName;
  hasChevron?: boolean;
  /** Outlines the row whose detail is open on a tablet. */
  isSelected?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  onPress?: () => unknown;
}

export function ListRow({
  title,
  subtitle,
  icon: RowIcon,
  leading,
  trailing,
  color,
  hasChevron,
  isSelected,
  isDisabled,
  accessibilityLabel,
  onPress,
}: ListRowProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const content = (
    <Row gap="md" style={styles.row}>
      {isSelected && <View style={[StyleSheet.absoluteFill, styles.selection]} />}
      {RowIcon && <RowIcon size={sizes.icon} color={colors[color ?? 'textSecondary']} />}
      {leading}
      <Column isFlexible>
        <AppText weight={subtitle ? 'semibold' : 'medium'} color={color}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </Column>
      {trailing !== undefined && <View style={styles.trailing}>{trailing}</View>}
      {hasChevron && <ChevronRightIcon size={sizes.iconSmall} color={colors.textSecondary} />}
    </Row>
  );
  if (!onPress) {
    return content;
  }
  return (
    <ScalePressable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      {content}
    </ScalePressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { minHeight: sizes.button, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  selection: {
    borderWidth: sizes.focusBorder,
    borderColor: colors.accent,
    borderRadius: radii.listGroup,
  },
  trailing: { alignItems: 'flex-end', gap: spacing.xxs },
}));
