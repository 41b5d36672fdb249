import { useRef } from 'react';

import { getLocalDate } from '@/domain/calendar';
import { getById } from '@/domain/collections';
import type { EntryFields } from '@/domain/entryChanges';
import { prefillEntry } from '@/domain/entryPrefill';
import type { AppData } from '@/models/appData';
import type { TimeEntry } from '@/models/timeEntry';
import type { EntryEditParams } from '@/navigation/routes';

import { useAppData, useServices } from './useSession';

export interface EntryDraft {
  id: string;
  fields: EntryFields;
  /** The stored entry, when one is edited. */
  original?: TimeEntry;
}

function createDraft(
  data: AppData,
  params: EntryEditParams,
  newId: string,
  today: string,
): EntryDraft | undefined {
  if (params.kind === 'new') {
    const fields = prefillEntry(data, params.date, params.customerId);
    return fields && { id: newId, fields };
  }
  const entry = getById(data.timeEntries, params.entryId);
  return params.kind === 'edit'
    ? { id: entry.id, fields: entry, original: entry }
    : { id: newId, fields: { ...entry, date: today } };
}

/** Undefined while there is no project to record time for. Once it exists, it stays fixed. */
export function useEntryDraft(params: EntryEditParams): EntryDraft | undefined {
  const data = useAppData();
  const { createId, getNow } = useServices();
  const draftRef = useRef<EntryDraft>(undefined);
  draftRef.current ??= createDraft(data, params, createId(), getLocalDate(getNow()));
  return draftRef.current;
}
