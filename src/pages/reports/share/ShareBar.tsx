import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { buildReportCsv } from './reportCsv';
import { buildReportPdf } from './reportPdf';
import type { ReportResult } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { ActionBar } from '../../../components/layout/ActionBar';
import { type BusinessCalendar, getBusinessDate } from '../../../domain/periods';
import { useBusiness } from '../../../hooks/useBusiness';
import { useFileSharing } from '../../../hooks/useFileSharing';
import { i18n } from '../../../i18n';
import { ShareIcon } from '../../../theme/icons';

function buildFileTitle(
  { title, from, to, generatedAt }: ReportResult,
  calendar: BusinessCalendar,
): string {
  return from && to && from !== to
    ? i18n.t('reports.share.fileTitle', { title, from, to })
    : `${title} ${to ?? getBusinessDate(generatedAt, calendar)}`;
}

/** Both buttons are disabled while there is no `result` for the current filters. */
export function ShareBar({ result }: { result: ReportResult | undefined }): ReactElement {
  const { t } = useTranslation();
  const business = useBusiness();
  const csv = useFileSharing(async ({ shareCsv }) => {
    if (result) {
      await shareCsv({
        title: buildFileTitle(result, business),
        csv: buildReportCsv(result, business.timeZone),
      });
    }
  });
  const pdf = useFileSharing(async ({ sharePdf }) => {
    if (result) {
      await sharePdf({
        title: buildFileTitle(result, business),
        ...buildReportPdf(result, business.timeZone),
      });
    }
  });
  return (
    <ActionBar>
      <Button
        isFlexible
        variant="outlined"
        label={t('reports.share.csv')}
        isDisabled={!result || pdf.isSharing}
        isLoading={csv.isSharing}
        onPress={csv.shareFile}
      />
      <Button
        isFlexible
        icon={ShareIcon}
        label={t('reports.share.pdf')}
        isDisabled={!result || csv.isSharing}
        isLoading={pdf.isSharing}
        onPress={pdf.shareFile}
      />
    </ActionBar>
  );
}
