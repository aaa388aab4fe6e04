import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentDetailView } from './DocumentDetailView';
import { DocumentRow } from './DocumentRow';
import { ListFilterBar } from './ListFilterBar';
import { useListFilters } from './useListFilters';
import { documentsApi } from '../../api/documentsApi';
import type { DocumentKind, DocumentStatus } from '../../api/generated';
import { usePagedQuery } from '../../api/usePagedQuery';
import { TwoPane } from '../../components/layout/TwoPane';
import { GroupedList } from '../../components/lists/GroupedList';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { ListSkeleton } from '../../components/states/Skeleton';
import { useDetailSelection } from '../../hooks/useDetailSelection';
import { DocumentIcon } from '../../theme/icons';

const STATUSES: DocumentStatus[] = [
  'pending_approval',
  'received',
  'approved',
  'rejected',
  'closed',
];
const DATE_PRESETS = [
  'anyDate',
  'today',
  'last7Days',
  'last30Days',
  'thisMonth',
  'lastMonth',
] as const;

interface DocumentListProps {
  kind: DocumentKind;
  selectedId: string | undefined;
  onSelect: (documentId: string) => void;
}

function DocumentList({ kind, selectedId, onSelect }: DocumentListProps): ReactElement {
  const { t } = useTranslation();
  const filters = useListFilters<DocumentStatus>('anyDate');
  const query = usePagedQuery(documentsApi.endpoints.listDocumentPages, {
    kind,
    ...filters.queryArgs,
  });
  const isFiltered = Object.values(filters.queryArgs).some(Boolean);
  return (
    <>
      <ListFilterBar
        filters={filters}
        statuses={STATUSES}
        datePresets={DATE_PRESETS}
        searchLabel={t('documents.searchDocuments')}
      />
      <QueryBoundary
        query={query}
        skeleton={<ListSkeleton rowCount={8} hasIcons={false} />}
        errorMessage={t('documents.loadFailed')}
      >
        {({ items }) => (
          <GroupedList
            query={query}
            sections={[{ key: kind, data: items }]}
            renderRow={(document) => (
              <DocumentRow
                document={document}
                isSelected={document.id === selectedId}
                onPress={() => onSelect(document.id)}
              />
            )}
            emptyState={
              <EmptyState
                icon={DocumentIcon}
                title={t('documents.emptyTitle')}
                message={t(
                  isFiltered ? 'documents.emptyFilteredMessage' : 'documents.emptyMessage',
                )}
              />
            }
          />
        )}
      </QueryBoundary>
    </>
  );
}

export function DocumentsTab({ kind }: { kind: DocumentKind }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [selectedId, selectDocument] = useDetailSelection((documentId: string) =>
    navigation.navigate('DocumentDetail', { documentId }),
  );
  return (
    <TwoPane
      list={<DocumentList kind={kind} selectedId={selectedId} onSelect={selectDocument} />}
      detail={
        selectedId ? (
          <DocumentDetailView key={selectedId} documentId={selectedId} />
        ) : (
          <EmptyState
            icon={DocumentIcon}

            title={t('documents.placeholderTitle')}
            message={t('documents.placeholderMessage')}
          />
        )
      }
    />
  );
}
