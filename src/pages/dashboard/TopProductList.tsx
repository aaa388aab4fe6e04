import range from 'lodash/range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api, type SalesSummary } from '../../api/generated';
import { useCachedQuery } from '../../api/useCachedQuery';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/layout/Stack';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { Skeleton } from '../../components/states/Skeleton';
import { formatNumber } from '../../domain/numbers';
import { useFormatters } from '../../hooks/useFormatters';
import { radii } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeContext';

const RANK_SIZE = 28;

interface TopProductListProps {
  summary: SalesSummary;
  limit: number;
}

export function TopProductList({
  summary: { period, from, branchId },
  limit,
}: TopProductListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatAmount } = useFormatters();
  const query = useCachedQuery(api.endpoints.listTopProducts, {
    period,
    date: from,
    branchId,
    limit,
  });
  const skeleton = range(limit).map((index) => <Skeleton key={index} height={RANK_SIZE} />);
  return (
    <QueryBoundary
      isInline
      query={query}
      skeleton={skeleton}
      errorMessage={t('dashboard.loadFailed')}
    >
      {({ items }) =>
        items.map((product, index) => (
          <Row key={product.productId} accessible gap="md">
            <View style={styles.rank}>
              <AppText variant="secondary" weight="semibold" color="textSecondary">
                {index + 1}
              </AppText>
            </View>
            <Column isFlexible>
              <AppText>
                {product.name}{' '}
                <AppText variant="caption" color="textSecondary">
                  ×&nbsp;{formatNumber(product.quantity)}
                </AppText>
              </AppText>
            </Column>
            <AppText weight="semibold" isTabular fitsOneLine style={styles.amount}>
              {formatAmount(product.turnover)}
            </AppText>
          </Row>
        ))
      }
    </QueryBoundary>
  );
}

const useStyles = createStylesHook((colors) => ({
  amount: { maxWidth: '50%' },
  rank: {
    minWidth: RANK_SIZE,
    minHeight: RANK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.label,
    backgroundColor: colors.surfaceVariant,
  },
}));
