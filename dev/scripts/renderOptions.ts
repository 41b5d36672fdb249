import path from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { languageSchema } from '@contracts/templateExtraction';

import { DATE_ORDERS } from '@/import/csv/dateCells';
import { monthSchema, nameSchema } from '@/models/fields';

const USAGE = `Usage: npm run -s render:timesheet -- FILE --month YYYY-MM
  [--language de|en] [--output-directory DIR] [--freelancer NAME]
For a CSV file:
  [--date-order ${DATE_ORDERS.join('|')}] [--user NAME] [--customer NAME] [--skip-unreadable-rows]`;

const valuesSchema = z.object({
  month: monthSchema,
  language: languageSchema.default('de'),
  freelancer: nameSchema.optional(),
  'date-order': z.enum(DATE_ORDERS).optional(),
});

/** npm runs scripts in the project root, and names the caller's directory in `INIT_CWD`. */
function resolvePath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}

export function parseRenderOptions(args: string[]) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      month: { type: 'string' },
      language: { type: 'string' },
      'output-directory': { type: 'string', default: 'output' },
      freelancer: { type: 'string' },
      'date-order': { type: 'string' },
      user: { type: 'string' },
      customer: { type: 'string' },
      'skip-unreadable-rows': { type: 'boolean', default: false },
    },
  });
  const [file] = positionals;
  if (file === undefined || positionals.length > 1) throw new Error(`Expected one FILE.\n${USAGE}`);
  const { data, error } = valuesSchema.safeParse(values);
  if (error) throw new Error(`--${error.issues[0]?.path.join()} is missing or invalid.\n${USAGE}`);

  return {
    filePath: resolvePath(file),
    month: data.month,
    language: data.language,
    outputDirectory: resolvePath(values['output-directory']),
    freelancerName: data.freelancer,
    csvAnswers: {
      dateOrder: data['date-order'],
      user: values.user,
      customer: values.customer === undefined ? undefined : { name: values.customer },
    },
    skipsUnreadableRows: values['skip-unreadable-rows'],
  };
}

export type RenderOptions = ReturnType<typeof parseRenderOptions>;
