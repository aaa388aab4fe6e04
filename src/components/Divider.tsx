import type { ReactElement } from 'react';
import { View } from 'react-native';

import { spacing } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeContext';

export function Divider({ isInset }: { isInset?: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.divider, isInset && styles.inset]} />;
}

const useStyles = createStylesHook((colors) => ({
  divider: { height: 1, backgroundColor: colors.outline },
  inset: { marginHorizontal: spacing.lg },
}));
