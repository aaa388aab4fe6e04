import partition from 'lodash/partition';
import type { ReactElement } from 'react';

import { PickerChip } from './PickerControls';
import { isPickerParam, type ReportForm } from './useReportForm';
import type { ReportDef } from '../../../api/generated';
import { BranchFilter } from '../../../components/filters/BranchFilter';
import { DateRangeFilter } from '../../../components/filters/DateRangeFilter';
import { FilterBar } from '../../../components/filters/FilterBar';
import { SelectChip } from '../../../components/filters/SelectChip';
import type { DatePreset } from '../../../domain/datePresets';

const DATE_PRESETS: DatePreset[] = [
  'today',
  'yesterday',
  'last7Days',
  'last30Days',
  'thisWeek',
  'lastWeek',
  'thisMonth',
  'lastMonth',
  'thisYear',
  'lastYear',
];

export function ReportFilters({
  report,
  form,
}: {
  report: ReportDef;
  form: ReportForm;
}): ReactElement {
  const { scope, changeScope } = form;
  const [pickerParams, choiceParams] = partition(report.params, isPickerParam);
  return (
    <FilterBar>
      {pickerParams.map((param) => (
        <PickerChip key={param.name} param={param} form={form} />
      ))}
      {report.hasDateRange && (
        <DateRangeFilter
          presets={DATE_PRESETS}
          value={scope.dates}
          onChange={(dates) => changeScope({ dates })}
        />
      )}
      {report.hasBranchFilter && (
        <BranchFilter
          permissions={form.permissions}
          value={scope.branchId}
          onChange={(branchId) => changeScope({ branchId })}
        />
      )}
      {choiceParams.map((param) => (
        <SelectChip
          key={param.name}
          title={param.label}
          options={param.options}
          value={form.selections[param.name]?.value ?? param.default ?? ''}
          onChange={(value) => form.setSelection(param.name, { value })}
        />
      ))}
    </FilterBar>
  );
}
