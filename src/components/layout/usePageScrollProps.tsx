import { createContext, use, useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/metrics';
import { useColors } from '../../theme/ThemeContext';

/** The height that the floating tab bar covers above the safe area. */
export const TabBarOverlapContext = createContext(0);

export type RefreshHandler = () => PromiseLike<unknown>;

/** The props of every scrolling page: gutters, tab bar clearance and pull to refresh. */
export function usePageScrollProps(onRefresh?: RefreshHandler): ScrollViewProps {
  const colors = useColors();
  const bottomInset = useSafeAreaInsets().bottom + use(TabBarOverlapContext);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshPage(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    contentContainerStyle: {
      flexGrow: 1,
      paddingHorizontal: spacing.screen,
      paddingBottom: bottomInset + spacing.screen,
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={() => void refreshPage()}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.surface}
      />
    ),
  };
}
