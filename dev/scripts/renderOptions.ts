import path from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { languageSchema } from '@contracts/templateExtraction';

import { monthSchema } from '@/models/fields';

const USAGE =
  'Usage: npm run -s render:timesheet -- FILE --month YYYY-MM [--language de|en] [--output-directory DIR]';

const valuesSchema = z.object({
  month: monthSchema,
  language: languageSchema.default('de'),
  'output-directory': z.string().default('output'),
});

/** npm runs scripts in the project root, and names the caller's directory in `INIT_CWD`. */
function resolvePath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}

export function parseRenderOptions(args: string[]) {
  const options = Object.fromEntries(
    Object.keys(valuesSchema.shape).map((name) => [name, { type: 'string' as const }]),
  );
  const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
  const [file] = positionals;
  if (file === undefined || positionals.length > 1) throw new Error(`Expected one FILE.\n${USAGE}`);
  const { data, error } = valuesSchema.safeParse(values);
  if (error) throw new Error(`--${error.issues[0]?.path.join()} is missing or invalid.\n${USAGE}`);

  return {
    filePath: resolvePath(file),
    month: data.month,
    language: data.language,
    outputDirectory: resolvePath(data['output-directory']),
  };
}

export type RenderOptions = ReturnType<typeof parseRenderOptions>;
