import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDocumentAmount } from './documentAmounts';
import { RecordStatusLabel } from './RecordStatusLabel';
import type { DocumentDetail } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Divider } from '../../components/Divider';
import { Row } from '../../components/layout/Stack';
import { StatRow } from '../../components/StatRow';
import { StatusLabel } from '../../components/StatusLabel';
import { formatDate } from '../../domain/dates';
import { useToday } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';

export function DocumentSummary({ document }: { document: DocumentDetail }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDayAndTime } = useFormatters();
  const { total, status, dueDate, decidedBy, decidedAt, rejectReason, note } = document;
  const origin = compact([document.raisedBy, document.inField && t('documents.inField')]).join(
    ' · ',
  );
  const stats = compact([
    { label: t('documents.issued'), value: formatDate(document.date, today) },
    dueDate && { label: t('documents.due'), value: formatDate(dueDate, today) },
    { label: t('common.branch'), value: document.branchName ?? t('documents.wholeBusiness') },
  ]);
  const details = compact([
    origin && { label: t('documents.raisedBy'), value: origin },
    decidedBy && {
      label: t(status === 'rejected' ? 'documents.rejectedBy' : 'documents.approvedBy'),
      value: decidedBy,
    },
    decidedAt && { label: t('documents.decidedAt'), value: formatDayAndTime(decidedAt) },
    rejectReason && { label: t('documents.reason'), value: rejectReason },
    // An e-invoice's notes are often long legal text, which its invoice view shows.
    note && !document.viewHtml && { label: t('documents.note'), value: note },
  ]);
  return (
    <Card>
      <Row isSpread wraps>
        <AppText variant="amount">
          {total === null
            ? t('documents.lineCount', { count: document.lines.length })
            : formatDocumentAmount(total, document)}
        </AppText>
        <Row>
          {document.isCreditNote && (
            <StatusLabel tone="primary" label={t('documents.creditNote')} />
          )}
          <RecordStatusLabel status={status} />
        </Row>
      </Row>
      <StatRow stats={stats} />
      {details.length > 0 && <Divider />}
      {details.map((detail) => (
        <DetailRow key={detail.label} {...detail} />
      ))}
    </Card>
  );
}
