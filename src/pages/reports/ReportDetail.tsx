import type { ReactElement } from 'react';

import { ParameterPrompt } from './form/PickerControls';
import { ReportFilters } from './form/ReportFilters';
import { type ReportFormOptions, useReportForm } from './form/useReportForm';
import { ReportRun } from './result/ReportRun';
import { DetailFrame } from '../../components/layout/DetailFrame';

/** A report's filters over its result. The report runs as soon as no parameter is missing. */
export function ReportDetail(props: ReportFormOptions): ReactElement {
  const { report } = props;
  const form = useReportForm(props);
  return (
    <DetailFrame title={report.title} subtitle={form.scopeLabel}>
      <ReportFilters {...props} form={form} />
      {form.missingParam ? (
        <ParameterPrompt param={form.missingParam} form={form} />
      ) : (
        <ReportRun args={{ id: report.id, reportRunInput: form.runInput }} />
      )}
    </DetailFrame>
  );
}
