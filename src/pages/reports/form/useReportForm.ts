import compact from 'lodash/compact';
import mapValues from 'lodash/mapValues';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type {
  ParamDef,
  ReportDef,
  ReportRunInput,
  SearchReportOptionsApiArg,
} from '../../../api/generated';
import { type DateSelection, resolveDateRange } from '../../../domain/datePresets';
import { formatShortDateRange } from '../../../domain/dates';
import { useBranches } from '../../../hooks/useBranches';
import { useToday } from '../../../hooks/useClock';

/** The filters that all reports share. */
export interface ReportScope {
  dates: DateSelection;
  branchId: string | null;
}

export const DEFAULT_SCOPE: ReportScope = { dates: 'last30Days', branchId: null };

export type PickerParam = ParamDef & { type: SearchReportOptionsApiArg['paramType'] };

interface ParameterSelection {
  value: string;
  /** The name of a picked product or customer. */
  label?: string;
}

export interface ReportFormOptions {
  report: ReportDef;
  scope: ReportScope;
  onScopeChange: (scope: ReportScope) => void;
}

export interface ReportForm {
  selections: Record<string, ParameterSelection>;
  setSelection: (paramName: string, selection: ParameterSelection) => void;
  /** The first required parameter that has no value. */
  missingParam: PickerParam | undefined;
  /** "1–7 Jan · All branches" */
  scopeLabel: string;
  runInput: ReportRunInput;
}

export function isPickerParam(param: ParamDef): param is PickerParam {
  return param.type === 'product' || param.type === 'customer';
}

export function useReportForm({ report, scope }: ReportFormOptions): ReportForm {
  const { t } = useTranslation();
  const today = useToday();
  const branches = useBranches('report.run');
  const [selections, setSelections] = useState<ReportForm['selections']>({});
  const dateRange = resolveDateRange(scope.dates, today);
  const branch = branches.find(({ id }) => id === scope.branchId || branches.length === 1);
  return {
    selections,
    setSelection: (paramName, selection) =>
      setSelections({ ...selections, [paramName]: selection }),
    missingParam: report.params
      .filter(isPickerParam)
      .find(({ name, required }) => required && !selections[name]),
    scopeLabel: compact([
      report.hasDateRange ? formatShortDateRange(dateRange, today) : t('reports.now'),
      report.hasBranchFilter && (branch?.name ?? t('common.allBranches')),
    ]).join(' · '),
    runInput: {
      ...(report.hasDateRange && dateRange),
      ...(report.hasBranchFilter && { branchId: scope.branchId }),
      parameters: mapValues(selections, (selection) => selection.value),
    },
  };
}
