import { readFile, stat } from 'node:fs/promises';

import { parseDataFile } from '@/import/dataFile';
import { describeDataFileProblem } from '@/import/dataFileProblem';
import { MAX_IMPORT_BYTES } from '@/import/importFile';
import type { Localizer } from '@/locales/localizer';
import type { AppData } from '@/models/appData';

/** Imports a file as the app does. Throws the message that the app shows for a rejected file. */
export async function readInputFile(filePath: string, localizer: Localizer): Promise<AppData> {
  if ((await stat(filePath)).size > MAX_IMPORT_BYTES) {
    throw new Error(describeDataFileProblem({ code: 'tooLarge' }, localizer));
  }
  const result = parseDataFile(await readFile(filePath, 'utf8'));
  if ('problem' in result) throw new Error(describeDataFileProblem(result.problem, localizer));
  return result.data;
}
