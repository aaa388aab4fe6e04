import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProductQuery } from './useProductLookup';
import { api, type ProductItem, type ProductPage } from '../../api/generated';
import { useCachedQuery } from '../../api/useCachedQuery';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { RowAmount } from '../../components/lists/RowAmount';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { ListSkeleton } from '../../components/states/Skeleton';
import { SearchIcon } from '../../theme/icons';

const MAX_RESULT_COUNT = 20;

interface ProductListProps {
  page: ProductPage;
  onSelect: (productId: string) => void;
}

function ProductList({ page, onSelect }: ProductListProps): ReactElement {
  const { t } = useTranslation();
  if (page.items.length === 0) {
    return (
      <Card>
        <EmptyState
          icon={SearchIcon}
          title={t('prices.notFoundTitle')}
          message={t('prices.notFoundMessage')}
        />
      </Card>
    );
  }
  return (
    <>
      <ListGroup>
        {page.items.map(({ id, name, category, price }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={category ?? undefined}
            trailing={<RowAmount amount={price} />}
            hasChevron
            onPress={() => onSelect(id)}
          />
        ))}
      </ListGroup>
      {page.nextCursor !== null && (
        <AppText variant="secondary" color="textSecondary" align="center">
          {t('prices.moreMatches')}
        </AppText>
      )}
    </>
  );
}

interface ProductResultsProps {
  query: ProductQuery;
  /** Renders the selected product, or the only one that a barcode matches. */
  children: (product: ProductItem) => ReactElement;
}

export function ProductResults({ query, children }: ProductResultsProps): ReactElement {
  const { t } = useTranslation();
  const productsQuery = useCachedQuery(api.endpoints.listProducts, {
    ...query,
    limit: MAX_RESULT_COUNT,
  });
  const [selection, setSelection] = useState<{ search?: string; productId: string }>();
  const selectedId = selection?.search === query.search ? selection?.productId : undefined;
  return (
    <QueryBoundary
      isInline
      query={productsQuery}
      skeleton={<ListSkeleton rowCount={3} />}
      errorMessage={t('prices.loadFailed')}
    >
      {(page) => {
        const isUniqueMatch = query.barcode !== undefined && page.items.length === 1;
        const product = page.items.find(({ id }) => isUniqueMatch || id === selectedId);
        return product ? (
          children(product)
        ) : (
          <ProductList
            page={page}
            onSelect={(productId) => setSelection({ search: query.search, productId })}
          />
        );
      }}
    </QueryBoundary>
  );
}
