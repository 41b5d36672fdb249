import { useRef } from 'react';

import { getLocalDate } from '@/domain/calendar';
import { findById, getById } from '@/domain/collections';
import {
  createEntry,
  deleteEntry,
  hasSameContent,
  saveEntry,
  type EntryFields,
} from '@/domain/entryChanges';
import {
  createEntryTimesInput,
  resolveEntryTimes,
  type EntryTimesInput,
} from '@/domain/entryInput';
import { prefillEntry } from '@/domain/entryPrefill';
import type { AppData } from '@/models/appData';
import type { WorkMode } from '@/models/fields';
import { MAX_DESCRIPTION_LENGTH, type TimeEntry } from '@/models/timeEntry';
import type { EntryEditParams } from '@/navigation/routes';

import { useCommit } from './useCommit';
import { useEntryWarnings } from './useEntryWarnings';
import { useFormScreen } from './useFormScreen';
import { useLocalizer } from './useLocalizer';
import { useAppData, useServices } from './useSession';
import { checkLength, translateTimeErrors } from './validation';

interface EntryValues extends EntryTimesInput {
  projectId: string;
  description: string;
  mode: WorkMode;
}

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

export function useEntryForm({ id, fields, original }: EntryDraft) {
  const data = useAppData();
  const { getNow } = useServices();
  const { t } = useLocalizer();
  const commit = useCommit();
  const { confirmSave, confirmDelete } = useEntryWarnings();
  const resolveValues = (values: EntryValues) =>
    resolveEntryTimes(values, data.settings.autoBreak, original);

  async function save(values: EntryValues): Promise<boolean> {
    const { times } = resolveValues(values);
    if (!times) return false;
    const { projectId, description, mode } = values;
    const entry = createEntry(data, id, { ...times, projectId, description, mode }, getNow());
    if (original && hasSameContent(original, entry)) return true;
    if (!(await confirmSave([entry], original))) return false;
    return commit((current) => saveEntry(current, entry), t('entries.saved', { count: 1 }));
  }

  const { form, leaveScreen } = useFormScreen<EntryValues>({
    initialValues: {
      ...createEntryTimesInput(fields),
      projectId: fields.projectId,
      description: fields.description ?? '',
      mode: fields.mode,
    },
    validate: (values) => ({
      ...translateTimeErrors(resolveValues(values).errors, t),
      description: checkLength(values.description, MAX_DESCRIPTION_LENGTH, t),
    }),
    save,
  });

  /** A new entry takes the project's mode. A stored one keeps the mode that it was worked in. */
  function selectProject(projectId: string) {
    form.setValue('projectId', projectId);
    if (!original) form.setValue('mode', getById(data.projects, projectId).defaultMode);
  }

  async function remove() {
    if (!original || !(await confirmDelete(original))) return;
    if (await commit((current) => deleteEntry(current, id), t('entries.delete.done')))
      leaveScreen();
  }

  return {
    form,
    times: resolveValues(form.values).times,
    projectColor: findById(data.projects, form.values.projectId)?.color,
    isAutoBreakOn: data.settings.autoBreak || original?.breakAuto === true,
    selectProject,
    remove,
  };
}
