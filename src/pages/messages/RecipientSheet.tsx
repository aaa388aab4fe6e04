import deburr from 'lodash/deburr';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MessageFormState } from './useMessageForm';
import { api, type StaffItem } from '../../api/generated';
import { useCachedQuery } from '../../api/useCachedQuery';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { type Option, OptionList, OptionSheet } from '../../components/sheets/OptionSheet';
import { SheetSearchField } from '../../components/sheets/SheetSearchField';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { ListSkeleton } from '../../components/states/Skeleton';
import { useBranches } from '../../hooks/useBranches';
import { StaffIcon } from '../../theme/icons';

interface SheetProps {
  value: string | null;
  onChange: (id: string | null) => void;
  onClose: () => void;
}

function BranchSheet(props: SheetProps): ReactElement {
  const { t } = useTranslation();
  const options = useBranches('message.send').map(({ id, name }) => ({ value: id, label: name }));
  return <OptionSheet {...props} title={t('messages.recipients.branch')} options={options} />;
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

function StaffSheet({ value, onChange, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const query = useCachedQuery(api.endpoints.listStaff, {});
  const [searchText, setSearchText] = useState('');
  const options = findStaffOptions(query.data?.items ?? [], searchText);

  function selectStaffMember(staffId: string | null): void {
    onClose();
    onChange(staffId);
  }

  return (
    <BottomSheet title={t('messages.recipients.user')} hasList onClose={onClose}>
      <SheetSearchField
        label={t('messages.searchStaff')}
        value={searchText}
        onChangeText={setSearchText}
      />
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
  );
}

export function RecipientSheet({ form }: { form: MessageFormState }): ReactElement {
  const Sheet = form.draft.targetType === 'user' ? StaffSheet : BranchSheet;
  return (
    <Sheet
      value={form.draft.targetId}
      onChange={(targetId) => form.updateDraft({ targetId })}
      onClose={form.recipientSheet.close}
    />
  );
}
