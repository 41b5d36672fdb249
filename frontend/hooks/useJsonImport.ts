import { describeDataFileProblem } from '@/import/dataFileProblem';
import { MAX_IMPORT_BYTES } from '@/import/importFile';

import { useDataReplacement } from './useDataReplacement';
import { useExclusiveAction } from './useExclusiveAction';
import { useLocalizer } from './useLocalizer';
import { useServices } from './useSession';

const MIME_TYPES = ['application/json', 'text/plain'];

export function useJsonImport() {
  const { documentPicker } = useServices();
  const localizer = useLocalizer();
  const { replaceFromText, showRefusal } = useDataReplacement();

  async function importFile(): Promise<boolean> {
    const file = await documentPicker.pickDocument(MIME_TYPES);
    if (!file) return false;
    if (file.byteCount > MAX_IMPORT_BYTES) {
      return showRefusal(describeDataFileProblem({ code: 'tooLarge' }, localizer));
    }
    return replaceFromText(await file.readText());
  }

  return useExclusiveAction(() =>
    importFile().catch(() => showRefusal(localizer.t('backup.unreadableFile'))),
  );
}
