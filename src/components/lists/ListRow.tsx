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
  /** Truncates a longer title. */
  maxTitleLines?: number;
  subtitle?: ReactNode;
  /** A plain icon. Use `leading` for an icon tile or an avatar. */
  icon?: Icon;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown below the row, at its full width. */
  footer?: ReactNode;
  color?: ColorName;
  hasUnreadDot?: boolean;
  hasChevron?: boolean;
  /** Outlines the row whose detail is open on a tablet. */
  isSelected?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  onPress?: () => unknown;
}

export function ListRow({
  title,
  maxTitleLines,
  subtitle,
  icon: RowIcon,
  leading,
  trailing,
  footer,
  color,
  hasUnreadDot,
  hasChevron,
  isSelected,
  isDisabled,
  accessibilityLabel,
  onPress,
}: ListRowProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const content = (
    <Column gap="md" style={styles.row}>
      {isSelected && <View style={[StyleSheet.absoluteFill, styles.selection]} />}
      <Row gap="md">
        {RowIcon && <RowIcon size={sizes.icon} color={colors[color ?? 'textSecondary']} />}
        {leading}
        <Column isFlexible>
          <Row>
            <AppText
              weight={subtitle ? 'semibold' : 'medium'}
              color={color}
              numberOfLines={maxTitleLines}
              style={styles.title}
            >
              {title}
            </AppText>
            {hasUnreadDot && <View style={styles.unreadDot} />}
          </Row>
          {subtitle !== undefined && (
            <AppText variant="secondary" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </Column>
        {trailing !== undefined && <View style={styles.trailing}>{trailing}</View>}
        {hasChevron && <ChevronRightIcon size={sizes.iconSmall} color={colors.textSecondary} />}
      </Row>
      {footer}
    </Column>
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
  row: {
    minHeight: sizes.button,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  selection: {
    borderWidth: sizes.focusBorder,
    borderColor: colors.accent,
    borderRadius: radii.listGroup,
  },
  title: { flexShrink: 1 },
  unreadDot: {
    width: spacing.sm,
    aspectRatio: 1,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  trailing: { maxWidth: '50%', alignItems: 'flex-end', gap: spacing.xxs },
}));
