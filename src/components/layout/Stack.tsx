import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../../theme/metrics';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

interface RowProps extends StackProps {
  /** Pushes the first and the last child to the edges. */
  isSpread?: boolean;
  wraps?: boolean;
}

export function Column({ gap, isFlexible, style, ...props }: StackProps): ReactElement {
  return (
    <View {...props} style={[gap && { gap: spacing[gap] }, isFlexible && styles.flexible, style]} />
  );
}

export function Row({ gap = 'sm', isSpread, wraps, style, ...props }: RowProps): ReactElement {
  return (
    <Column
      {...props}
      gap={gap}
      style={[styles.row, isSpread && styles.spread, wraps && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
});
