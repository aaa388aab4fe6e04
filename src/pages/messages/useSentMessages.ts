import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errors';
import {
  type StaffMessageItem,
  type StaffMessagePage,
  useDeleteMessageMutation,
} from '../../api/generated';
import { messagesApi } from '../../api/messagesApi';
import { type PagedQueryView, usePagedQuery } from '../../api/usePagedQuery';
import { showErrorToast, showSuccessToast } from '../../services/feedback';

interface Selection {
  messageId: string;
  view: 'detail' | 'deletion';
}

interface SentMessagesController {
  query: PagedQueryView<StaffMessagePage>;
  selectedMessage: StaffMessageItem | undefined;
  selectedView: Selection['view'] | undefined;
  setSelection: (selection: Selection | null) => void;
  deleteMessage: (messageId: string) => Promise<void>;
  isDeleting: boolean;
}

export function useSentMessages(): SentMessagesController {
  const { t } = useTranslation();
  const query = usePagedQuery(messagesApi.endpoints.listMessagePages, undefined);
  const [requestDeletion, { isLoading: isDeleting }] = useDeleteMessageMutation();
  const [selection, setSelection] = useState<Selection | null>(null);

  async function deleteMessage(messageId: string): Promise<void> {
    const { error } = await requestDeletion({ id: messageId });
    setSelection(null);
    if (error) {
      showErrorToast(getErrorMessage(error, { message_not_pending: t('messages.notPending') }));
    } else {
      showSuccessToast(t('messages.deletedToast'));
    }
  }

  return {
    query,
    selectedMessage: query.data?.items.find(({ id }) => id === selection?.messageId),
    selectedView: selection?.view,
    setSelection,
    deleteMessage,
    isDeleting,
  };
}
