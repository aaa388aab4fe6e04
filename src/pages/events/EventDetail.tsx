import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StaffComparisonNotice } from './StaffComparisonNotice';
import { useEventDetail } from './useEventDetail';
import type { AuditEventDetail } from '../../api/generated';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { EVENT_APPEARANCES } from '../../components/eventAppearance';
import { ActionBar } from '../../components/layout/ActionBar';
import { DetailFrame } from '../../components/layout/DetailFrame';
import { ScrollPage } from '../../components/layout/ScrollPage';
import { Notice } from '../../components/Notice';
import { AmountHeader } from '../../components/receipts/AmountHeader';
import { ReceiptLines } from '../../components/receipts/ReceiptLines';
import { ReceiptSkeleton } from '../../components/receipts/ReceiptSkeleton';
import { QueryBoundary } from '../../components/states/QueryBoundary';
import { useFormatters } from '../../hooks/useFormatters';
import { useBranchCheck } from '../../hooks/usePermissions';
import { ClockIcon, MessageIcon } from '../../theme/icons';

function EventSummary({ event }: { event: AuditEventDetail }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <AmountHeader
        {...EVENT_APPEARANCES[event.type]}
        amount={event.amount}
        caption={t('live.receipt.number', { number: event.receiptNo })}
      />
      {event.productName !== null && (
        <DetailRow label={t('events.detail.item')} value={event.productName} />
      )}
      <DetailRow label={t(`events.detail.actor.${event.type}`)} value={event.actor} />
      <DetailRow
        label={t('events.detail.where')}
        value={`${event.branchName} · ${event.tillName}`}
      />
      <DetailRow
        label={t('events.detail.reason')}
        value={event.reason ?? t('events.detail.noReason')}
      />
    </Card>
  );
}

export function EventDetail({ eventId }: { eventId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayAndTime } = useFormatters();
  const query = useEventDetail(eventId);
  const canMessageBranch = useBranchCheck('message.send');
  return (
    <DetailFrame
      title={query.data ? t(`events.types.${query.data.type}`) : t('events.detail.title')}
      subtitle={query.data && formatDayAndTime(query.data.at)}
    >
      <QueryBoundary
        query={query}
        skeleton={<ReceiptSkeleton />}
        errorMessage={t('events.detail.loadFailed')}
      >
        {(event) => (
          <>
            <ScrollPage onRefresh={query.refetch}>
              <EventSummary event={event} />
              <StaffComparisonNotice event={event} />
              {event.receipt ? (
                <ReceiptLines receipt={event.receipt} />
              ) : (
                <Notice tone="info" icon={ClockIcon} message={t('events.detail.receiptPending')} />
              )}
            </ScrollPage>
            {canMessageBranch(event.branchId) && (
              <ActionBar>
                <Button
                  isFlexible
                  variant="tonal"
                  icon={MessageIcon}
                  label={t('messages.messagePerson', { name: event.actor })}
                  onPress={() => navigation.navigate('Messages', { staffId: event.staffId })}
                />
              </ActionBar>
            )}
          </>
        )}
      </QueryBoundary>
    </DetailFrame>
  );
}
