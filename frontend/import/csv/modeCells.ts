/** Reads the work mode from a mode column, or from one column per mode as on a timesheet. */
import type { WorkMode } from '@/models/fields';

import type { RowError } from './problems';
import type { CsvRow } from './rows';

const REMOTE = /^(remote|home[ -]?office|home|zu ?hause|mobil|off[ -]?site)$/i;
const ONSITE = /^(on[ _-]?site|vor[ -]?ort|beim kunden|präsenz)$/i;
const NEGATION = /^(no|nein|false|falsch)$/i;
const BLANK_OR_ZERO = /^[0.,:]*$/;

function isMarked(cell: string): boolean {
  return !BLANK_OR_ZERO.test(cell) && !NEGATION.test(cell);
}

/** `mode` is undefined if the row states none that is known. */
export function parseMode(row: CsvRow): { mode?: WorkMode } | RowError {
  if (REMOTE.test(row.mode)) return { mode: 'remote' };
  if (ONSITE.test(row.mode)) return { mode: 'onsite' };
  if (isMarked(row.remote) && isMarked(row.onsite)) return { code: 'bothModes' };
  if (isMarked(row.remote)) return { mode: 'remote' };
  if (isMarked(row.onsite) || NEGATION.test(row.remote)) return { mode: 'onsite' };
  return { mode: NEGATION.test(row.onsite) ? 'remote' : undefined };
}
