import { useState } from 'react';

import { describeCsvProblem } from '@/import/csv/messages';
import { readCsv, type CsvFile } from '@/import/csv/readCsv';
import { MAX_IMPORT_BYTES } from '@/import/importFile';
import type { PickedDocument } from '@/services/documentPicker';

import { useExclusiveAction } from './useExclusiveAction';
import { useLocalizer } from './useLocalizer';
import { useServices } from './useSession';

const MIME_TYPES = ['text/csv', 'text/*'];

interface CsvSelection {
  /** Differs for each pick, also of the same file. */
  id: string;
  fileName?: string;
  file?: CsvFile;
  /** Why there is no `file`. */
  error?: string;
}

export function useCsvFile() {
  const { documentPicker, createId } = useServices();
  const localizer = useLocalizer();
  const [selection, setSelection] = useState<CsvSelection>();

  async function readDocument(
    picked: PickedDocument,
  ): Promise<Pick<CsvSelection, 'file' | 'error'>> {
    if (picked.byteCount > MAX_IMPORT_BYTES)
      return { error: describeCsvProblem({ code: 'fileTooLarge' }, localizer) };
    const result = readCsv(await picked.readText());
    return 'problem' in result ? { error: describeCsvProblem(result.problem, localizer) } : result;
  }

  const { runAction, isRunning } = useExclusiveAction(async () => {
    try {
      const picked = await documentPicker.pickDocument(MIME_TYPES);
      if (picked)
        setSelection({
          id: createId(),
          fileName: picked.fileName,
          ...(await readDocument(picked)),
        });
    } catch {
      setSelection({ id: createId(), error: localizer.t('backup.unreadableFile') });
    }
  });

  return { selection, pickFile: runAction, isReading: isRunning };
}
