import type { MaterialTopTabBarProps } from '@react-navigation/material-top-tabs';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { radii, sizes, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeContext';
import { AppText } from '../AppText';
import { ScalePressable } from '../ScalePressable';

const INDICATOR_HEIGHT = 3;
// Keeps part of the preceding tab visible when the bar scrolls.
const SCROLL_MARGIN = 110;

export function SubTabBar({
  state,
  descriptors,
  navigation,
}: MaterialTopTabBarProps): ReactElement {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const [tabOffsets, setTabOffsets] = useState<Record<number, number>>({});
  const selectedOffset = tabOffsets[state.index] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(selectedOffset - SCROLL_MARGIN, 0) });
  }, [selectedOffset]);

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollViewRef}
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          return (
            <ScalePressable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              onLayout={({ nativeEvent: { layout } }) =>
                setTabOffsets((offsets) => ({ ...offsets, [index]: layout.x }))
              }
              style={styles.tab}
            >
              <AppText weight="semibold" color={isSelected ? 'textPrimary' : 'textSecondary'}>
                {descriptors[route.key]?.options.title}
              </AppText>
              {isSelected && <View style={styles.indicator} />}
            </ScalePressable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { marginTop: -spacing.xs, borderBottomWidth: 1, borderBottomColor: colors.outline },
  tabs: { paddingHorizontal: spacing.screen - spacing.md },
  tab: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
  indicator: {
    position: 'absolute',
    bottom: 0,
    left: spacing.md,
    right: spacing.md,
    height: INDICATOR_HEIGHT,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
}));
