import { useMemo } from 'react';

import { type CellFormatter, createCellFormatter } from './cellFormat';
import type { ReportResult } from '../../../api/generated';
import { useBusiness } from '../../../hooks/useBusiness';

export function useCellFormatter(result: ReportResult): CellFormatter {
  const { timeZone } = useBusiness();
  return useMemo(() => createCellFormatter(result, { timeZone }), [result, timeZone]);
}
