import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RecordStatus } from './RecordStatusLabel';
import type { ListFilters } from './useListFilters';
import { Chip } from '../../components/filters/Chip';
import { DateRangeFilter } from '../../components/filters/DateRangeFilter';
import { FilterBar } from '../../components/filters/FilterBar';
import { SelectChip } from '../../components/filters/SelectChip';
import { SearchField } from '../../components/forms/SearchField';
import type { DatePreset } from '../../domain/datePresets';
import { spacing } from '../../theme/metrics';

interface ListFilterBarProps<Status> extends PropsWithChildren {
  filters: ListFilters<Status>;
  statuses: Status[];
  datePresets: readonly (DatePreset | 'anyDate')[];
  searchLabel: string;
}

export function ListFilterBar<Status extends RecordStatus>({
  filters,
  statuses,
  datePresets,
  searchLabel,
  children,
}: ListFilterBarProps<Status>): ReactElement {
  const { t } = useTranslation();
  const { searchText, setSearchText, changeParams } = filters;
  const getStatusLabel = (status: RecordStatus): string => t(`documents.statuses.${status}`);
  return (
    <FilterBar>
      <SelectChip
        title={t('documents.status')}
        options={[
          { value: null, label: t('documents.anyStatus') },
          ...statuses.map((value) => ({ value, label: getStatusLabel(value) })),
        ]}
        value={filters.status}
        onChange={(status) => changeParams({ status })}
      />
      <DateRangeFilter
        presets={datePresets}
        value={filters.dates}
        onChange={(dates) => changeParams({ dates })}
      />
      {children}
      <Chip
        label={t('documents.search')}
        isSelected={searchText !== null}
        onPress={() => setSearchText(searchText === null ? '' : null)}
      />
      {searchText !== null && (
        <View style={styles.searchField}>
          <SearchField
            autoFocus
            label={searchLabel}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
    </FilterBar>
  );
}

const styles = StyleSheet.create({ searchField: { width: '100%', paddingVertical: spacing.xs } });
