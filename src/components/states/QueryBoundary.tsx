import {
  type ComponentType,
  Fragment,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useReportFreshness } from './dataFreshness';
import { ErrorState } from './ErrorState';
import type { QueryView } from '../../api/queryView';
import { opacities } from '../../theme/metrics';
import { ScrollPage } from '../layout/ScrollPage';
import { Column } from '../layout/Stack';

interface QueryBoundaryProps<Data> {
  query: QueryView<Data>;
  skeleton: ReactNode;
  errorMessage: string;
  /** Set inside a card or sheet. By default the boundary fills the page, and `children` scroll. */
  isInline?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error, offline and stale states of a query. */
export function QueryBoundary<Data>({
  query,
  skeleton,
  errorMessage,
  isInline,
  children,
}: QueryBoundaryProps<Data>): ReactElement {
  const { t } = useTranslation();
  useReportFreshness(query);

  if (query.data !== undefined) {
    return (
      <Column
        gap={isInline ? 'md' : undefined}
        isFlexible={!isInline}
        aria-busy={query.isStale}
        style={query.isStale && styles.stale}
      >
        {children(query.data)}
      </Column>
    );
  }
  const Container: ComponentType<PropsWithChildren> = isInline ? Fragment : ScrollPage;
  return (
    <Container>
      {query.error ? (
        <ErrorState error={query.error} message={errorMessage} onRetry={query.refetch} />
      ) : (
        <Column gap="md" accessible aria-busy role="progressbar" aria-label={t('common.loading')}>
          {skeleton}
        </Column>
      )}
    </Container>
  );
}

const styles = StyleSheet.create({ stale: { opacity: opacities.stale } });
