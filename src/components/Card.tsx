import { type ReactElement, type ReactNode, use } from 'react';
import { View, type ViewProps } from 'react-native';

import { AppText } from './AppText';
import { radii, spacing } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeContext';
import { Row } from './layout/Stack';
import { DetailPaneContext } from './layout/TwoPane';

interface CardProps extends ViewProps {
  title?: string;
  /** Shown at the end of the title row. */
  accessory?: ReactNode;
}

export function Card({ title, accessory, style, children, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  const isInDetailPane = use(DetailPaneContext);
  return (
    <View {...props} style={[styles.card, isInDetailPane && styles.flat, style]}>
      {title !== undefined && (
        <Row isSpread wraps>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {accessory}
        </Row>
      )}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  flat: { paddingHorizontal: 0, paddingVertical: spacing.xs },
}));
