import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageRow } from './MessageRow';
import { MessageSheet } from './MessageSheet';
import { useSentMessages } from './useSentMessages';
import { GroupedList } from '../../components/lists/GroupedList';
import { ConfirmDialog } from '../../components/sheets/ConfirmDialog';
import { useReportFreshness } from '../../components/states/dataFreshness';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { ListSkeleton } from '../../components/states/Skeleton';
import { MessageIcon } from '../../theme/icons';

/** `header` scrolls with the list, and stays usable while the list is loading or has failed. */
export function SentMessages({ header }: { header?: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const { query, selectedMessage, selectedView, setSelection, deleteMessage, isDeleting } =
    useSentMessages();
  useReportFreshness(query);
  return (
    <>
      <GroupedList
        avoidsKeyboard={header !== undefined}
        query={query}
        header={header}
        sections={[{ key: 'sent', title: t('messages.sent'), data: query.data?.items ?? [] }]}
        renderRow={(message) => (
          <MessageRow
            message={message}
            onPress={() => setSelection({ messageId: message.id, view: 'detail' })}
          />
        )}
        emptyState={
          <QueryBoundary
            isInline
            query={query}
            skeleton={<ListSkeleton rowCount={3} />}
            errorMessage={t('messages.loadFailed')}
          >
            {() => (
              <EmptyState
                icon={MessageIcon}
                title={t('messages.emptyTitle')}
                message={t('messages.emptyMessage')}
              />
            )}
          </QueryBoundary>
        }
      />
      {selectedMessage && selectedView === 'detail' && (
        <MessageSheet
          message={selectedMessage}
          onDelete={() => setSelection({ messageId: selectedMessage.id, view: 'deletion' })}
          onClose={() => setSelection(null)}
        />
      )}
      {selectedMessage && selectedView === 'deletion' && (
        <ConfirmDialog
          isDestructive
          title={t('messages.deleteTitle')}
          message={t('messages.deleteExplanation')}
          confirmLabel={t('messages.delete')}
          isLoading={isDeleting}
          onConfirm={() => deleteMessage(selectedMessage.id)}
          onCancel={() => setSelection(null)}
        />
      )}
    </>
  );
}
