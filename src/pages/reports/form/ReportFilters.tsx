import partition from 'lodash/partition';
import { type PropsWithChildren, type ReactElement, use } from 'react';

import { PickerChip } from './PickerControls';
import { isPickerParam, type ReportForm } from './useReportForm';
import type { ReportDef } from '../../../api/generated';
import { BranchFilter } from '../../../components/filters/BranchFilter';
import { DateRangeFilter } from '../../../components/filters/DateRangeFilter';
import { FilterBar } from '../../../components/filters/FilterBar';
import { SelectChip } from '../../../components/filters/SelectChip';
import { Row } from '../../../components/layout/Stack';
import { DetailPaneContext } from '../../../components/layout/TwoPane';
import type { DatePreset } from '../../../domain/datePresets';
import { radii, spacing } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/ThemeContext';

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

/** Gives the chips a background, because the detail pane has the same color as they do. */
function PaneFilterBar({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <Row wraps gap="xs" style={styles.paneBar}>
      {children}
    </Row>
  );
}

export function ReportFilters({
  report,
  form,
}: {
  report: ReportDef;
  form: ReportForm;
}): ReactElement {
  const { scope, changeScope } = form;
  const Bar = use(DetailPaneContext) ? PaneFilterBar : FilterBar;
  const [pickerParams, choiceParams] = partition(report.params, isPickerParam);
  return (
    <Bar>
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
    </Bar>
  );
}

const useStyles = createStylesHook((colors) => ({
  paneBar: {
    rowGap: 0,
    marginHorizontal: spacing.screen,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radii.button,
    backgroundColor: colors.inputBackground,
  },
}));
