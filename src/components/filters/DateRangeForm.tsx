import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDateWithWeekday } from '../../domain/dates';
import type { DateRange, IsoDate } from '../../domain/periods';
import { useToday } from '../../hooks/useClock';
import { useServices } from '../../services/ServicesContext';
import { CalendarIcon } from '../../theme/icons';
import { Button } from '../Button';
import { SelectField } from '../forms/SelectField';

const BOUNDS = ['from', 'to'] as const;

interface DateRangeFormProps {
  initialRange: DateRange;
  onSubmit: (range: DateRange) => void;
}

export function DateRangeForm({ initialRange, onSubmit }: DateRangeFormProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const today = useToday();
  const [range, setRange] = useState(initialRange);
  const [editedBound, setEditedBound] = useState<keyof DateRange | null>(null);

  function setBound(bound: keyof DateRange, date: IsoDate): void {
    const newRange = { ...range, [bound]: date };
    // A bound that passes the other one moves both, so the range is never reversed.
    setRange(newRange.from <= newRange.to ? newRange : { from: date, to: date });
    setEditedBound(null);
  }

  return (
    <>
      {BOUNDS.map((bound) => (
        <SelectField
          key={bound}
          label={t(`dates.${bound}`)}
          icon={CalendarIcon}
          value={formatDateWithWeekday(range[bound], today)}
          onPress={() => setEditedBound(bound)}
        />
      ))}
      <Button label={t('common.apply')} onPress={() => onSubmit(range)} />
      {editedBound && (
        <DatePicker
          title={t(`dates.${editedBound}`)}
          value={range[editedBound]}
          onSelect={(date) => setBound(editedBound, date)}
          onDismiss={() => setEditedBound(null)}
        />
      )}
    </>
  );
}
