import { createContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from './Stack';
import { useIsTablet } from '../../hooks/useIsTablet';
import { radii, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeContext';

/** True inside the detail pane, where cards have no gutter and list groups have an outline. */
export const DetailPaneContext = createContext(false);

interface TwoPaneProps {
  list: ReactNode;
  /** The selected item, or a placeholder. Not rendered on a phone. */
  detail: ReactNode;
}

/** A list with its detail beside it on a tablet, and only the list on a phone. */
export function TwoPane({ list, detail }: TwoPaneProps): ReactElement {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const marginBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <View style={styles.panes}>
      <Column isFlexible>{list}</Column>
      {isTablet && (
        <View role="complementary" style={[styles.detail, { marginBottom }]}>
          <DetailPaneContext value>{detail}</DetailPaneContext>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  detail: {
    flex: 1.1,
    overflow: 'hidden',
    marginTop: spacing.xs,
    marginRight: spacing.screen,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
