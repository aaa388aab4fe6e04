import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentStatus, ReservationStatus } from '../../api/generated';
import { StatusLabel } from '../../components/StatusLabel';
import type { Tone } from '../../theme/colors';

export type RecordStatus = DocumentStatus | ReservationStatus;

const STATUS_TONES: Record<RecordStatus, Tone> = {
  received: 'info',
  pending_approval: 'warning',
  approved: 'success',
  rejected: 'error',
  closed: 'neutral',
  booked: 'info',
  seated: 'success',
  cancelled: 'neutral',
  no_show: 'error',
};

export function RecordStatusLabel({ status }: { status: RecordStatus }): ReactElement {
  const { t } = useTranslation();
  return <StatusLabel label={t(`documents.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
