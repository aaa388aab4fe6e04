import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { radii, sizes, spacing } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeContext';

const MAX_DISPLAYED_COUNT = 99;

/** Overlays the top right corner of its parent, whose label must state the count. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.badge}>
      <AppText variant="micro" weight="bold" color="onDark" maxFontSizeMultiplier={1.2}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: sizes.icon,
    height: sizes.icon,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.badge,
  },
}));
