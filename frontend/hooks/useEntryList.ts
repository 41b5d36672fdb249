import { useDeferredValue, useMemo, useState } from 'react';

import { getMonth, listMonthDates } from '@/domain/calendar';
import { findById, sortByName } from '@/domain/collections';
import { getAssignment, type Assignment } from '@/domain/customers';
import { searchEntries } from '@/domain/entrySearch';
import { getDayHours, sumSheetHours } from '@/domain/periodHours';
import { listNewestFirst } from '@/domain/recentUse';
import type { TimeEntry } from '@/models/timeEntry';

import { useToday } from './useClock';
import { useSelectedMonth } from './useSelectedMonth';
import { useAppData } from './useSession';
import { useMonthTimesheets } from './useTimesheets';

const SEARCH_PAGE_SIZE = 100;

/** The list is virtualised by entry, so each item draws its own part of its day's card. */
export interface EntryListItem extends Assignment {
  entry: TimeEntry;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
  /** The day's hours as the sheets print them. Search results have none. */
  dayHundredths?: number;
}

function getNewEntryDate(month: string, today: string): string {
  if (month === getMonth(today)) return today;
  return (month < today ? listMonthDates(month).at(-1) : undefined) ?? `${month}-01`;
}

export function useEntryList() {
  const { timeEntries, customers, projects } = useAppData();
  const today = useToday();
  const { month, selectMonth } = useSelectedMonth();
  const [filterId, setFilterId] = useState<string>();
  /** Undefined while the search field is closed. */
  const [query, setQuery] = useState<string>();
  const [searchLimit, setSearchLimit] = useState(SEARCH_PAGE_SIZE);
  const searchText = useDeferredValue(query?.trim() ?? '');
  const timesheets = useMonthTimesheets(month);
  const customerId = findById(customers, filterId)?.id;

  const items = useMemo(() => {
    const shownSheets = timesheets.filter(
      ({ customer }) => !customerId || customer.id === customerId,
    );
    const entries = searchText
      ? searchEntries(timeEntries, searchText, searchLimit, customerId)
      : listNewestFirst(timeEntries, month).filter(
          (entry) => !customerId || entry.customerId === customerId,
        );
    return entries.map((entry, index): EntryListItem => {
      const isFirstOfDay = entries[index - 1]?.date !== entry.date;
      return {
        ...getAssignment({ customers, projects }, entry.projectId),
        entry,
        isFirstOfDay,
        isLastOfDay: entries[index + 1]?.date !== entry.date,
        dayHundredths:
          isFirstOfDay && !searchText ? getDayHours(shownSheets, entry.date).total : undefined,
      };
    });
  }, [timesheets, timeEntries, customers, projects, customerId, searchText, searchLimit, month]);

  const findTimesheet = (id: string) => timesheets.find(({ customer }) => customer.id === id);
  return {
    items,
    today,
    month,
    selectMonth,
    customerId,
    selectCustomer: setFilterId,
    monthHundredths: sumSheetHours(timesheets),
    filters: sortByName(customers)
      .filter(({ id, archived }) => !archived || id === customerId || findTimesheet(id))
      .map((customer) => ({ customer, hundredths: findTimesheet(customer.id)?.totals.total ?? 0 })),
    query,
    /** Changes whenever the list shows another selection, which then starts at its top. */
    listKey: [month, customerId, searchText].join(),
    isSearching: searchText !== '',
    changeQuery: (text: string | undefined) => {
      setQuery(text);
      setSearchLimit(SEARCH_PAGE_SIZE);
    },
    loadMoreResults: () => {
      if (searchText && items.length === searchLimit)
        setSearchLimit(searchLimit + SEARCH_PAGE_SIZE);
    },
    newEntryDate: getNewEntryDate(month, today),
  };
}

export type EntryListState = ReturnType<typeof useEntryList>;
