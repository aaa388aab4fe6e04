import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type CatalogSection, filterSections } from './catalogSections';
import { ReportTile } from './ReportTile';
import type { ReportDef } from '../../../api/generated';
import { SearchField } from '../../../components/forms/SearchField';
import type { RefreshHandler } from '../../../components/layout/usePageScrollProps';
import { GroupedList } from '../../../components/lists/GroupedList';
import { ListRow } from '../../../components/lists/ListRow';
import { EmptyState } from '../../../components/states/EmptyState';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { SearchIcon } from '../../../theme/icons';
import { spacing } from '../../../theme/metrics';

export interface ReportSelectionProps {
  selectedId: string | undefined;
  onSelect: (reportId: string) => void;
  onRefresh: RefreshHandler;
}

interface ReportListProps extends ReportSelectionProps {
  sections: CatalogSection[];
  /** Listed first while the search is empty. */
  recentReports?: ReportDef[];
  noMatchMessage: string;
}

export function ReportList({
  sections,
  recentReports = [],
  noMatchMessage,
  selectedId,
  onSelect,
  onRefresh,
}: ReportListProps): ReactElement {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const [search, setSearch] = useState('');
  const recentSection = { key: 'recent', title: t('reports.recent'), data: recentReports };
  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('reports.search')} value={search} onChangeText={setSearch} />
      </View>
      <GroupedList
        sections={search.trim() ? filterSections(sections, search) : [recentSection, ...sections]}
        query={{ refetch: onRefresh }}
        emptyState={
          <EmptyState
            icon={SearchIcon}
            title={t('reports.noMatchTitle')}
            message={noMatchMessage}
          />
        }
        renderRow={(report) => (
          <ListRow
            title={report.title}
            subtitle={report.description}
            leading={<ReportTile report={report} />}
            hasChevron={!isTablet}
            isSelected={report.id === selectedId}
            onPress={() => onSelect(report.id)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screen, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
