import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from './Chip';
import { DateRangeForm } from './DateRangeForm';
import { type DatePreset, resolveDateRange } from '../../domain/datePresets';
import { formatDateRange, formatShortDateRange } from '../../domain/dates';
import type { DateRange, IsoDate } from '../../domain/periods';
import { useToday } from '../../hooks/useClock';
import { CalendarIcon } from '../../theme/icons';
import { BottomSheet } from '../sheets/BottomSheet';
import { OptionList } from '../sheets/OptionSheet';

type PresetOption = DatePreset | 'anyDate';

interface DateRangeFilterProps<Preset> {
  presets: readonly Preset[];
  value: Preset | DateRange;
  onChange: (value: Preset | DateRange) => void;
}

function formatPresetRange(option: PresetOption | 'custom', today: IsoDate): string | undefined {
  return option === 'custom' || option === 'anyDate'
    ? undefined
    : formatShortDateRange(resolveDateRange(option, today), today);
}

/** A chip that selects one of `presets` or a custom range. */
export function DateRangeFilter<Preset extends PresetOption>({
  presets,
  value,
  onChange,
}: DateRangeFilterProps<Preset>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [sheetContent, setSheetContent] = useState<'presets' | 'custom' | null>(null);
  const selection: PresetOption | DateRange = value;
  const getOptionLabel = (option: PresetOption | 'custom'): string => t(`dates.${option}`);
  const label =
    typeof selection === 'string' ? getOptionLabel(selection) : formatDateRange(selection, today);

  function applyValue(newValue: Preset | DateRange): void {
    setSheetContent(null);
    onChange(newValue);
  }

  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${t('dates.title')}: ${label}`}
        icon={CalendarIcon}
        opensSheet
        onPress={() => setSheetContent('presets')}
      />
      {sheetContent && (
        <BottomSheet
          title={t(sheetContent === 'custom' ? 'dates.custom' : 'dates.title')}
          hasList={sheetContent === 'presets'}
          onClose={() => setSheetContent(null)}
        >
          {sheetContent === 'presets' ? (
            <OptionList<Preset | 'custom'>
              options={[...presets, 'custom' as const].map((option) => ({
                value: option,
                label: getOptionLabel(option),
                hint: formatPresetRange(option, today),
              }))}
              value={typeof value === 'string' ? value : 'custom'}
              onChange={(option) =>
                option === 'custom' ? setSheetContent('custom') : applyValue(option)
              }
            />
          ) : (
            <DateRangeForm
              initialRange={resolveDateRange(
                selection === 'anyDate' ? 'last30Days' : selection,
                today,
              )}
              onSubmit={applyValue}
            />
          )}
        </BottomSheet>
      )}
    </>
  );
}
