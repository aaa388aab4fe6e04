import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { groupByBranch } from './branchSections';
import { LivePane } from './LivePane';
import { TillFigures } from './TillFigures';
import { TillRow } from './TillRow';
import { useLiveBranchId } from './useLiveBranchId';
import { api } from '../../api/generated';
import { useCachedQuery } from '../../api/useCachedQuery';
import { DetailFrame } from '../../components/layout/DetailFrame';
import { ScrollPage } from '../../components/layout/ScrollPage';
import { GroupedList } from '../../components/lists/GroupedList';
import { Notice } from '../../components/Notice';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { ListSkeleton } from '../../components/states/Skeleton';
import { useIsTablet } from '../../hooks/useIsTablet';
import { AlertIcon, TillIcon } from '../../theme/icons';

export function TillsTab(): ReactElement {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const query = useCachedQuery(api.endpoints.listTills, { branchId: useLiveBranchId() });
  const [selectedTillId, setSelectedTillId] = useState<string>();
  const selectedTill = query.data?.items.find((till) => till.id === selectedTillId);
  const silentCount = query.data?.items.filter((till) => till.isSilent).length ?? 0;

  const silentNotice = (
    <Notice
      tone="warning"
      icon={AlertIcon}
      message={t('live.tills.silentNotice', { count: silentCount })}
      detail={t('live.tills.silentDetail')}
    />
  );
  const detail = selectedTill ? (
    <DetailFrame title={selectedTill.name} subtitle={selectedTill.branchName}>
      <ScrollPage>
        <TillFigures till={selectedTill} />
      </ScrollPage>
    </DetailFrame>
  ) : (
    <EmptyState
      icon={TillIcon}
      title={t('live.tills.placeholderTitle')}
      message={t('live.tills.placeholderMessage')}
    />
  );

  return (
    <LivePane detail={detail}>
      <QueryBoundary
        query={query}
        skeleton={<ListSkeleton />}
        errorMessage={t('live.tills.loadFailed')}
      >
        {({ items }) => (
          <GroupedList
            query={query}
            header={silentCount > 0 ? silentNotice : undefined}
            sections={groupByBranch(items)}
            renderRow={(till) => (
              <TillRow
                till={till}
                isSelected={isTablet && till.id === selectedTillId}
                onPress={() => setSelectedTillId(till.id)}
              />
            )}
            emptyState={
              <EmptyState
                icon={TillIcon}
                title={t('live.tills.emptyTitle')}
                message={t('live.tills.emptyMessage')}
              />
            }
          />
        )}
      </QueryBoundary>
      {selectedTill && !isTablet && (
        <BottomSheet
          title={selectedTill.name}
          subtitle={selectedTill.branchName}
          onClose={() => setSelectedTillId(undefined)}
        >
          <TillFigures till={selectedTill} />
        </BottomSheet>
      )}
    </LivePane>
  );
}
