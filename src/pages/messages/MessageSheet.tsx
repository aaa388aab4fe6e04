import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { STATUS_TONES } from './messageAppearance';
import { formatRecipient, formatTillCount } from './messageLabels';
import type { StaffMessageItem } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DetailRow } from '../../components/DetailRow';
import { Divider } from '../../components/Divider';
import { Notice } from '../../components/Notice';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';
import { ClockIcon, TrashIcon } from '../../theme/icons';

interface MessageSheetProps {
  message: StaffMessageItem;
  onDelete: () => void;
  onClose: () => void;
}

/** The full text and the delivery status of a sent message. */
export function MessageSheet({ message, onDelete, onClose }: MessageSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const isOffline = useIsOffline();
  const { status, deliveredAt } = message;
  return (
    <BottomSheet
      title={formatRecipient(message)}
      subtitle={formatDayAndTime(message.createdAt)}
      onClose={onClose}
    >
      <AppText selectable>{message.text}</AppText>
      <Divider />
      <DetailRow label={t('messages.level')} value={t(`messages.levels.${message.level}`)} />
      <DetailRow label={t('messages.shownOn')} value={formatTillCount(message)} />
      {deliveredAt !== null && (
        <DetailRow label={t('messages.statuses.delivered')} value={formatDayAndTime(deliveredAt)} />
      )}
      {status !== 'delivered' && (
        <Notice
          tone={STATUS_TONES[status]}
          icon={ClockIcon}
          message={t(`messages.statusDetails.${status}`)}
        />
      )}
      {status === 'pending' && (
        <Button
          variant="outlined"
          icon={TrashIcon}
          label={t('messages.deleteMessage')}
          isDisabled={isOffline}
          onPress={onDelete}
        />
      )}
    </BottomSheet>
  );
}
