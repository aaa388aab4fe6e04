import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MessageFormState } from './useMessageForm';
import { api } from '../../api/generated';
import { useCachedQuery } from '../../api/useCachedQuery';
import { SelectField } from '../../components/forms/SelectField';
import { useBranches } from '../../hooks/useBranches';
import { BranchIcon, PersonIcon } from '../../theme/icons';

/** Shows the selected branch or person. A message to all staff has no such field. */
export function RecipientField({ form }: { form: MessageFormState }): ReactElement | null {
  const { t } = useTranslation();
  const { targetType, targetId } = form.draft;
  const isPerson = targetType === 'user';
  const branches = useBranches('message.send');
  const staffQuery = useCachedQuery(api.endpoints.listStaff, {}, { skip: !isPerson });
  if (targetType === 'all') {
    return null;
  }
  const recipients = isPerson ? staffQuery.data?.items : branches;
  return (
    <SelectField
      isLabelHidden
      icon={isPerson ? PersonIcon : BranchIcon}
      label={t(`messages.recipients.${targetType}`)}
      value={recipients?.find(({ id }) => id === targetId)?.name}
      error={form.targetError}
      onPress={form.recipientSheet.open}
    />
  );
}
