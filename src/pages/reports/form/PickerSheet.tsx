import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PickerParam, ReportForm } from './useReportForm';
import { reportsApi } from '../../../api/reports';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { BottomSheet } from '../../../components/sheets/BottomSheet';
import { OptionList } from '../../../components/sheets/OptionSheet';
import { SheetSearchField } from '../../../components/sheets/SheetSearchField';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryBoundary } from '../../../components/states/QueryBoundary';
import { ListSkeleton } from '../../../components/states/Skeleton';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { SearchIcon } from '../../../theme/icons';

// A fixed height keeps the search field in position while the number of matches changes.
const LIST_HEIGHT = 420;

export interface PickerProps {
  param: PickerParam;
  form: ReportForm;
}

export function PickerSheet({
  param,
  form,
  onClose,
}: PickerProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = usePagedQuery(reportsApi.endpoints.listPickerPages, {
    paramType: param.type,
    search: useDebouncedValue(search.trim()),
  });

  function selectItem(itemId: string): void {
    const label = query.data?.items.find(({ id }) => id === itemId)?.name;
    onClose();
    form.setSelection(param.name, { value: itemId, label });
  }

  return (
    <BottomSheet title={param.label} hasList onClose={onClose}>
      <SheetSearchField
        label={t(`reports.picker.${param.type}.search`)}
        value={search}
        onChangeText={setSearch}
      />
      <View style={styles.list}>
        <QueryBoundary
          query={query}
          skeleton={<ListSkeleton rowCount={5} hasIcons={false} />}
          errorMessage={t(`reports.picker.${param.type}.failed`)}
        >
          {({ items }) =>
            items.length === 0 ? (
              <EmptyState
                icon={SearchIcon}
                title={t(`reports.picker.${param.type}.noMatch`)}
                message={t('reports.picker.noMatchMessage')}
              />
            ) : (
              <OptionList
                options={items.map(({ id, name, code }) => ({
                  value: id,
                  label: name,
                  description: code,
                }))}
                value={form.selections[param.name]?.value}
                onChange={selectItem}
                onEndReached={query.loadMore}
              />
            )
          }
        </QueryBoundary>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { height: LIST_HEIGHT, flexShrink: 1 },
});
