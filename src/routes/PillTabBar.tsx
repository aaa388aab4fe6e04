import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { MenuItem, type MenuProps } from './MenuItem';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { radii, shadows, sizes, spacing } from '../theme/metrics';
import { createStylesHook, useColors } from '../theme/ThemeContext';

const MAX_TAB_WIDTH = 104;

export const TAB_BAR_OVERLAP = sizes.tabBar + spacing.md;

export function PillTabBar({ destinations, ...selectionProps }: MenuProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  // On a narrow window the longest label needs more than an equal share.
  const hasEqualWidths = !useIsNarrowWindow();
  const gradientId = useId();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.lg);
  return (
    <View style={[styles.container, { paddingBottom }]}>
      <View style={[StyleSheet.absoluteFill, styles.fade]}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
              <Stop offset={0.6} stopColor={colors.background} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <View role="tablist" style={[styles.pill, { maxWidth: destinations.length * MAX_TAB_WIDTH }]}>
        {destinations.map((destination) => (
          <MenuItem
            key={destination.name}
            {...selectionProps}
            destination={destination}
            labelPosition="below"
            style={[styles.tab, hasEqualWidths && styles.equalTab]}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  fade: { pointerEvents: 'none' },
  pill: {
    width: '100%',
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.navigationBackground,
    boxShadow: shadows.floating,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.full,
  },
  equalTab: { flexBasis: 0 },
}));
