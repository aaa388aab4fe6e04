import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

export type ReportParams = { reportId: string };

export function ReportScreen(): ReactElement {
  return <Screen title="Report" />;
}
