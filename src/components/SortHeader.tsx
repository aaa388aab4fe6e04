import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { ScalePressable } from './ScalePressable';
import { sizes } from '../theme/metrics';

export type SortDirection = 'asc' | 'desc';

const ARROWS: Record<SortDirection, string> = { asc: '↑', desc: '↓' };

interface SortHeaderProps {
  label: string;
  /** Undefined unless the table is sorted by this column. */
  direction?: SortDirection;
  align?: 'left' | 'right';
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function SortHeader({
  label,
  direction,
  align = 'right',
  onPress,
  style,
}: SortHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScalePressable
      aria-label={t('common.sortBy', { column: label })}
      aria-selected={direction !== undefined}
      onPress={onPress}
      style={[styles.header, style]}
    >
      <AppText variant="caption" color={direction ? 'textPrimary' : 'textSecondary'} align={align}>
        {direction ? `${label}\u00A0${ARROWS[direction]}` : label}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
