import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { applyCsvImport } from '@/import/csv/applyCsvImport';
import { planCsvImport, type CsvAnswers, type CsvImportPlan } from '@/import/csv/planCsvImport';
import type { CsvFile } from '@/import/csv/readCsv';
import { precedeWithSnapshot } from '@/store/backup/importChanges';

import { useCommit } from './useCommit';
import { useConfirm } from './useConfirm';
import { useExclusiveAction } from './useExclusiveAction';
import { useLocalizer } from './useLocalizer';
import { useSession } from './useSession';

/** Plans the import anew after each answer, and applies the plan. */
export function useCsvPlan(file: CsvFile | undefined) {
  const navigation = useNavigation();
  const { store, services } = useSession();
  const localizer = useLocalizer();
  const { t } = localizer;
  const commit = useCommit();
  const confirm = useConfirm();
  const [answers, setAnswers] = useState<CsvAnswers>({});
  const [result, setResult] = useState<{ plan: CsvImportPlan; answers: CsvAnswers }>();
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    if (!file) return;
    let isCurrent = true;
    void planCsvImport(file, answers, {
      data: store.getState().data,
      createId: services.createId,
      now: services.getNow(),
      localizer,
      onProgress: (fraction) => isCurrent && setProgress(fraction),
    }).then((plan) => isCurrent && setResult({ plan, answers }));
    return () => {
      isCurrent = false;
    };
  }, [file, answers, store, services, localizer]);

  const plan = result?.plan;
  const isPlanning = file !== undefined && result?.answers !== answers;
  const canImport = plan !== undefined && !isPlanning && !plan.problem && plan.entries.length > 0;

  function confirmResets({ sheetsToReset }: CsvImportPlan) {
    return (
      sheetsToReset.length === 0 ||
      confirm({
        title: t('entries.warnings.sheetResetTitle'),
        message: t('csvReview.resetWarning', { count: sheetsToReset.length }),
        confirmLabel: t('csvReview.importAnyway'),
      })
    );
  }

  const importAction = useExclusiveAction(async () => {
    if (!canImport || !(await confirmResets(plan))) return;
    const update = precedeWithSnapshot(services, (data) => applyCsvImport(data, plan));
    const count = plan.entries.length;
    const message = t('csvReview.done', { count, text: localizer.formatInteger(count) });
    if ((await commit(update, message)) && navigation.isFocused()) navigation.goBack();
  });

  return {
    answers,
    changeAnswers: (changes: CsvAnswers) => setAnswers({ ...answers, ...changes }),
    plan,
    isPlanning,
    progress,
    canImport,
    importEntries: importAction.runAction,
    isImporting: importAction.isRunning,
  };
}
