import { getPeriodRange, type IsoDate, isInRange } from '../../domain/periods';
import { useToday } from '../../hooks/useClock';
import { type Filters, filtersChanged } from '../../redux/filtersSlice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';

interface DashboardFilters extends Filters {
  today: IsoDate;
  changeFilters: (changes: Partial<Filters>) => void;
  selectDate: (date: IsoDate) => void;
}

export function useDashboardFilters(): DashboardFilters {
  const dispatch = useAppDispatch();
  const filters = useAppSelector((state) => state.filters);
  const today = useToday();

  function changeFilters(changes: Partial<Filters>): void {
    dispatch(filtersChanged(changes));
  }

  function selectDate(date: IsoDate): void {
    const isCurrentPeriod = isInRange(today, getPeriodRange(date, filters.period));
    changeFilters({ date: isCurrentPeriod ? null : date });
  }

  return { ...filters, today, changeFilters, selectDate };
}
