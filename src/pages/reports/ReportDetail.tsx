import type { ReactElement } from 'react';

import { ParameterPrompt } from './form/PickerControls';
import { ReportFilters } from './form/ReportFilters';
import { useReportForm } from './form/useReportForm';
import { ReportRun } from './result/ReportRun';
import type { ReportDef } from '../../api/generated';
import { DetailFrame } from '../../components/layout/DetailFrame';

/** A report's filters over its result. The report runs as soon as no parameter is missing. */
export function ReportDetail({ report }: { report: ReportDef }): ReactElement {
  const form = useReportForm(report);
  return (
    <DetailFrame title={report.title} subtitle={form.scopeLabel}>
      <ReportFilters report={report} form={form} />
      {form.missingParam ? (
        <ParameterPrompt param={form.missingParam} form={form} />
      ) : (
        <ReportRun args={{ id: report.id, reportRunInput: form.runInput }} />
      )}
    </DetailFrame>
  );
}
