import { readFile, stat } from 'node:fs/promises';

import { updateSettings } from '@/domain/settings';
import { parseDataFile } from '@/import/dataFile';
import { describeDataFileProblem } from '@/import/dataFileProblem';
import { MAX_IMPORT_BYTES } from '@/import/importFile';
import type { Localizer } from '@/locales/localizer';
import type { AppData } from '@/models/appData';

import { importCsvText } from './importCsvText';
import type { RenderOptions } from './renderOptions';

const CSV_EXTENSION_PATTERN = /\.(csv|tsv|txt)$/i;

function importJsonText(text: string, localizer: Localizer): AppData {
  const result = parseDataFile(text);
  if ('problem' in result) throw new Error(describeDataFileProblem(result.problem, localizer));
  return result.data;
}

/** Imports a file as the app does. Throws the message that the app shows for a rejected file. */
export async function readInputFile(
  options: RenderOptions,
  localizer: Localizer,
): Promise<AppData> {
  const { filePath, freelancerName } = options;
  if ((await stat(filePath)).size > MAX_IMPORT_BYTES) {
    throw new Error(describeDataFileProblem({ code: 'tooLarge' }, localizer));
  }
  const text = await readFile(filePath, 'utf8');
  const data = CSV_EXTENSION_PATTERN.test(filePath)
    ? await importCsvText(text, options, localizer)
    : importJsonText(text, localizer);
  return freelancerName ? updateSettings(data, { freelancerName }) : data;
}
