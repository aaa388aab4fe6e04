import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';

import { type DateSelection, resolveDateRange } from '../../domain/datePresets';
import type { DateRange } from '../../domain/periods';
import { useToday } from '../../hooks/useClock';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

export type DateFilter = DateSelection | 'anyDate';

export interface FilterParams<Status> {
  status?: Status | null;
  dates?: DateFilter;
}

export interface ListFilters<Status> extends Required<FilterParams<Status>> {
  /** Null while the search field is closed. */
  searchText: string | null;
  setSearchText: (text: string | null) => void;
  changeParams: (params: FilterParams<Status>) => void;
  queryArgs: Partial<DateRange> & { status: Status | null; search?: string };
}

/** Status and dates are route parameters, so that another screen can open a filtered list. */
export function useListFilters<Status>(defaultDates: DateFilter): ListFilters<Status> {
  const navigation = useNavigation();
  const today = useToday();
  const { status = null, dates = defaultDates }: FilterParams<Status> = useRoute().params ?? {};
  const [searchText, setSearchText] = useState<string | null>(null);
  const search = useDebouncedValue(searchText?.trim() ?? '');
  return {
    status,
    dates,
    searchText,
    setSearchText,
    changeParams: (params) => navigation.dispatch(CommonActions.setParams(params)),
    queryArgs: {
      status,
      search: search || undefined,
      ...(dates !== 'anyDate' && resolveDateRange(dates, today)),
    },
  };
}
