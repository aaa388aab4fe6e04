import { type PropsWithChildren, type ReactElement, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Row } from './Stack';
import { DetailPaneContext } from './TwoPane';
import { spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeContext';

/** The row of buttons fixed below a detail view. */
export function ActionBar({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = use(DetailPaneContext) ? 0 : insets.bottom;
  return (
    <Row gap="md" style={[styles.bar, { paddingBottom: bottomInset + spacing.lg }]}>
      {children}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screen,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
