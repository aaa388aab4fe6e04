import deburr from 'lodash/deburr';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { api, type StaffItem } from '../../api/generated';
import { useCachedQuery } from '../../api/useCachedQuery';
import { SearchField } from '../../components/forms/SearchField';
import { SelectField } from '../../components/forms/SelectField';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { type Option, OptionList, OptionSheet } from '../../components/sheets/OptionSheet';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { ListSkeleton } from '../../components/states/Skeleton';
import { useBranches } from '../../hooks/useBranches';
import { useDisclosure } from '../../hooks/useDisclosure';
import { BranchIcon, PersonIcon, StaffIcon } from '../../theme/icons';
import { spacing } from '../../theme/metrics';

interface RecipientFieldProps {
  value: string | null;
  error: string | undefined;
  onChange: (id: string | null) => void;
}

export function BranchField({ value, error, onChange }: RecipientFieldProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const options = useBranches('message.send').map(({ id, name }) => ({ value: id, label: name }));
  const label = t('messages.recipients.branch');
  return (
    <>
      <SelectField
        isLabelHidden
        icon={BranchIcon}
        label={label}
        value={options.find((option) => option.value === value)?.label}
        error={error}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

function findStaffOptions(staff: StaffItem[], searchText: string): Option<string | null>[] {
  const normalizeText = (text: string): string => deburr(text).trim().toLowerCase();
  return staff
    .filter(({ name }) => normalizeText(name).includes(normalizeText(searchText)))
    .map(({ id, name, branches }) => ({
      value: id,
      label: name,
      description: branches.map((branch) => branch.name).join(', '),
    }));
}

export function StaffField({ value, error, onChange }: RecipientFieldProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const query = useCachedQuery(api.endpoints.listStaff, {});
  const [searchText, setSearchText] = useState('');
  const staff = query.data?.items ?? [];
  const options = findStaffOptions(staff, searchText);
  const label = t('messages.recipients.user');

  function closeSheet(): void {
    sheet.close();
    setSearchText('');
  }

  function selectStaffMember(staffId: string | null): void {
    closeSheet();
    onChange(staffId);
  }

  return (
    <>
      <SelectField
        isLabelHidden
        icon={PersonIcon}
        label={label}
        value={staff.find(({ id }) => id === value)?.name}
        error={error}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <BottomSheet title={label} hasList onClose={closeSheet}>
          <View style={styles.search}>
            <SearchField
              isOnPage={false}
              label={t('messages.searchStaff')}
              value={searchText}
              onChangeText={setSearchText}
            />
          </View>
          {options.length > 0 ? (
            <OptionList options={options} value={value} onChange={selectStaffMember} />
          ) : (
            <QueryBoundary
              isInline
              query={query}
              skeleton={<ListSkeleton rowCount={4} hasIcons={false} />}
              errorMessage={t('messages.recipientsFailed')}
            >
              {() => (
                <EmptyState
                  icon={StaffIcon}
                  title={t('messages.noStaffTitle')}
                  message={t('messages.noStaffMessage')}
                />
              )}
            </QueryBoundary>
          )}
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
