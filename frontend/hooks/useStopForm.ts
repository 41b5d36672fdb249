import { sumBy } from '@/domain/collections';
import { getAssignment } from '@/domain/customers';
import { createEntry, saveRun } from '@/domain/entryChanges';
import {
  createRunInput,
  isClockBeforeStart,
  isProbablyForgotten,
  resolveRun,
  type RunInput,
} from '@/domain/runInput';
import { clearTimer, startTimer } from '@/domain/timer';
import type { AppData } from '@/models/appData';
import type { WorkMode } from '@/models/fields';
import { MAX_DESCRIPTION_LENGTH } from '@/models/timeEntry';

import { useAppForm } from './useAppForm';
import { useCommit } from './useCommit';
import { useConfirm } from './useConfirm';
import { useEntryWarnings } from './useEntryWarnings';
import { useLocalizer } from './useLocalizer';
import { useAppData, useServices } from './useSession';
import type { StopRequest } from './useTimer';
import { checkLength, translateTimeErrors } from './validation';

interface StopValues extends RunInput {
  description: string;
  mode: WorkMode;
}

export function useStopForm(request: StopRequest, initialDescription: string, onClose: () => void) {
  const { timer, stoppedAt, nextProjectId } = request;
  const data = useAppData();
  const { getNow, createId } = useServices();
  const { t } = useLocalizer();
  const commit = useCommit();
  const confirm = useConfirm();
  const { confirmSave } = useEntryWarnings();
  const assignment = getAssignment(data, timer.projectId);
  const resolveValues = (values: RunInput) => resolveRun(values, timer, data.settings.autoBreak);

  async function finishRun(endRun: (current: AppData) => AppData, successMessage: string) {
    const update = (current: AppData) =>
      nextProjectId ? startTimer(endRun(current), nextProjectId, stoppedAt) : endRun(current);
    if (await commit(update, successMessage)) onClose();
  }

  async function saveEntries(values: StopValues) {
    const { description, mode } = values;
    const entries = resolveValues(values).parts.map((part) =>
      createEntry(
        data,
        createId(),
        { ...part, projectId: timer.projectId, description, mode },
        getNow(),
      ),
    );
    if (!(await confirmSave(entries))) return;
    await finishRun(
      (current) => saveRun(current, entries),
      t('entries.saved', { count: entries.length }),
    );
  }

  async function discardRun() {
    const isConfirmed = await confirm({
      title: t('track.discard.title'),
      message: t('track.discard.message'),
      confirmLabel: t('track.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await finishRun(clearTimer, t('track.discard.done'));
  }

  const recordedInput = createRunInput(timer, stoppedAt);
  const form = useAppForm<StopValues>({
    initialValues: {
      ...recordedInput,
      description: initialDescription,
      mode: assignment.project.defaultMode,
    },
    validate: (values) => ({
      ...translateTimeErrors(resolveValues(values).errors, t),
      description: checkLength(values.description, MAX_DESCRIPTION_LENGTH, t),
    }),
    onSubmit: saveEntries,
  });

  const { start, end, breakText } = form.values;
  const { parts, errors } = resolveValues(form.values);
  const isBreakFromPauses =
    breakText === null &&
    timer.pauses.some((pause) => pause.endedAt) &&
    !parts.some((part) => part.breakAuto);
  return {
    form,
    assignment,
    parts,
    discardRun,
    breakText: isBreakFromPauses
      ? String(sumBy(parts, (part) => part.breakMinutes))
      : (breakText ?? ''),
    isAutoBreakOn: data.settings.autoBreak,
    isForgotten: isProbablyForgotten(timer, stoppedAt),
    isClockWrong: isClockBeforeStart(timer, stoppedAt),
    /** The dates matter for a run across midnight, or to fix an end before the start. */
    areDatesShown:
      recordedInput.start.date !== recordedInput.end.date ||
      start.date !== recordedInput.start.date ||
      end.date !== recordedInput.end.date ||
      errors.end === 'endNotAfterStart',
  };
}
