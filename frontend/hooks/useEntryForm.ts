import { findById, getById } from '@/domain/collections';
import { createEntry, deleteEntry, hasSameContent, saveEntry } from '@/domain/entryChanges';
import {
  createEntryTimesInput,
  resolveEntryTimes,
  type EntryTimesInput,
} from '@/domain/entryInput';
import type { WorkMode } from '@/models/fields';
import { MAX_DESCRIPTION_LENGTH } from '@/models/timeEntry';

import { useCommit } from './useCommit';
import type { EntryDraft } from './useEntryDraft';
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

export function useEntryForm({ id, fields, original }: EntryDraft) {
  const data = useAppData();
  const { getNow } = useServices();
  const { t } = useLocalizer();
  const commit = useCommit();
  const { confirmSave, confirmDelete } = useEntryWarnings();
  const resolveValues = (values: EntryValues) =>
    resolveEntryTimes(values, data.settings.autoBreak, original);

  async function saveValues(values: EntryValues): Promise<boolean> {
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
    save: saveValues,
  });

  /** A new entry takes the project's mode. A stored one keeps the mode that it was worked in. */
  function selectProject(projectId: string) {
    form.setValue('projectId', projectId);
    if (!original) form.setValue('mode', getById(data.projects, projectId).defaultMode);
  }

  async function requestDelete() {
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
    requestDelete,
  };
}
