import compact from 'lodash/compact';
import mapValues from 'lodash/mapValues';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type {
  ParamDef,
  PermissionCode,
  ReportDef,
  ReportRunInput,
  SearchReportOptionsApiArg,
} from '../../../api/generated';
import { resolveDateRange } from '../../../domain/datePresets';
import { formatShortDateRange } from '../../../domain/dates';
import { useBranches, usePermittedBranchId } from '../../../hooks/useBranches';
import { useToday } from '../../../hooks/useClock';
import { filtersChanged, type ReportScope } from '../../../redux/filtersSlice';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';

export type PickerParam = ParamDef & { type: SearchReportOptionsApiArg['paramType'] };

interface ParameterSelection {
  value: string;
  /** The name of a picked product or customer. */
  label?: string;
}

export interface ReportForm {
  /** The permissions that the user needs for a branch of this report. */
  permissions: PermissionCode[];
  scope: ReportScope;
  changeScope: (changes: Partial<ReportScope>) => void;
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

export function useReportForm(report: ReportDef): ReportForm {
  const { t } = useTranslation();
  const today = useToday();
  const dispatch = useAppDispatch();
  const permissions: PermissionCode[] = ['report.run', ...report.permissions];
  const branches = useBranches(...permissions);
  const storedScope = useAppSelector((state) => state.filters.reportScope);
  const scope = {
    ...storedScope,
    branchId: usePermittedBranchId(storedScope.branchId, ...permissions),
  };
  const [selections, setSelections] = useState<ReportForm['selections']>({});
  const dateRange = resolveDateRange(scope.dates, today);
  const branch = branches.find(({ id }) => id === scope.branchId || branches.length === 1);
  return {
    permissions,
    scope,
    changeScope: (changes) =>
      dispatch(filtersChanged({ reportScope: { ...storedScope, ...changes } })),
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
