/** Step 2 of the import: computes its result for the review, and changes nothing. */
import { getMonth } from '@/domain/calendar';
import { normalizeName } from '@/domain/customers';
import { listAffectedSheets } from '@/domain/entryChanges';
import { listMonthEntries } from '@/domain/entryIndex';
import type { Localizer } from '@/locales/localizer';
import type { AppData } from '@/models/appData';
import type { Customer } from '@/models/customer';
import { nameSchema } from '@/models/fields';
import type { MonthSheet } from '@/models/monthSheet';
import type { Project } from '@/models/project';
import type { TimeEntry } from '@/models/timeEntry';

import { MAX_IMPORT_ENTRY_COUNT } from '../importFile';
import { addPlannedRecords } from './applyCsvImport';
import { processInChunks, type ProgressListener } from './chunks';
import type { DateOrder } from './dateCells';
import { isFractionalNumber } from './durationCells';
import type { Overlap } from './overlaps';
import { planEntries, type CustomerChoice } from './planEntries';
import type { CsvProblem, FlaggedRow, UnreadableRow } from './problems';
import type { CsvFile } from './readCsv';
import { reviewMonth, type SheetSummary } from './reviewMonth';

export interface CsvAnswers {
  /** Needed if the file has a `dateOrderQuestion`. */
  dateOrder?: DateOrder;
  /** Needed if the file has `users`: one of them. */
  user?: string;
  /** Needed if the plan has rows without a customer. */
  customer?: CustomerChoice;
}

interface CsvPlanContext {
  data: AppData;
  createId: () => string;
  now: Date;
  /** Names the project of rows that have none. */
  localizer: Localizer;
  onProgress?: ProgressListener;
}

export interface CsvImportPlan {
  /** An open question or an exceeded limit. While it is present, the plan cannot be applied. */
  problem?: CsvProblem;
  entries: TimeEntry[];
  newCustomers: Customer[];
  newProjects: Project[];
  /** By month, then by customer name. */
  summaries: SheetSummary[];
  /** Entries, counted after the split at midnight, that exist already or repeat in the file. */
  duplicateCount: number;
  /** Imported entries that overlap another entry. */
  overlaps: Overlap[];
  /** Rows that are not imported. */
  unreadableRows: UnreadableRow[];
  /** Rows that are imported and that the user should check. */
  warnings: FlaggedRow[];
  /** Readable rows without a customer, whether or not `answers.customer` assigns them. */
  rowsWithoutCustomerCount: number;
  /** The exported, signed and submitted sheets that return to recorded. */
  sheetsToReset: MonthSheet[];
}

const EMPTY_PLAN: CsvImportPlan = {
  entries: [],
  newCustomers: [],
  newProjects: [],
  summaries: [],
  duplicateCount: 0,
  overlaps: [],
  unreadableRows: [],
  warnings: [],
  rowsWithoutCustomerCount: 0,
  sheetsToReset: [],
};

/** The share of the progress that the rows take. The monthly figures take the rest. */
const ROW_PROGRESS_SHARE = 0.85;
const MONTHS_PER_CHUNK = 3;

function sortByLineNumber<Item extends { lineNumber: number }>(items: Item[]): Item[] {
  return [...items].sort((first, second) => first.lineNumber - second.lineNumber);
}

function findOpenQuestion(file: CsvFile, answers: CsvAnswers): CsvProblem | undefined {
  const { dateOrderQuestion: question, users } = file;
  if (question && !question.options.some(({ order }) => order === answers.dateOrder)) {
    return { code: 'dateOrderRequired', question };
  }
  const isUserChosen = users.map(normalizeName).includes(normalizeName(answers.user ?? ''));
  return users.length > 0 && !isUserChosen ? { code: 'userRequired', users } : undefined;
}

function findCustomerProblem(choice: CustomerChoice | undefined): CsvProblem | undefined {
  if (!choice) return { code: 'customerRequired' };
  const isValid = 'id' in choice || nameSchema.safeParse(choice.name).success;
  return isValid ? undefined : { code: 'invalidCustomerName' };
}

/** Keeps the rows without a user too, so that the review reports them. */
function selectUserRows({ rows, users }: CsvFile, user = '') {
  if (users.length === 0) return rows;
  const userKey = normalizeName(user);
  return rows.filter((row) => !row.user || normalizeName(row.user) === userKey);
}

async function reviewMonths(
  dataAfterImport: AppData,
  lineNumbers: Map<TimeEntry, number>,
  onProgress: ProgressListener,
) {
  const months = [...new Set([...lineNumbers.keys()].map((entry) => getMonth(entry.date)))].sort();
  const reviews: ReturnType<typeof reviewMonth>[] = [];
  const addReview = (month: string) => {
    const monthEntries = listMonthEntries(dataAfterImport.timeEntries, month);
    reviews.push(reviewMonth(dataAfterImport, month, monthEntries, lineNumbers));
  };
  await processInChunks(months, MONTHS_PER_CHUNK, addReview, onProgress);
  return {
    summaries: reviews.flatMap((review) => review.summaries),
    overlaps: sortByLineNumber(reviews.flatMap((review) => review.overlaps)),
  };
}

/** Until the date order and the user are known, the plan is empty except for its `problem`. */
export async function planCsvImport(
  file: CsvFile,
  answers: CsvAnswers,
  { data, createId, now, localizer, onProgress }: CsvPlanContext,
): Promise<CsvImportPlan> {
  const openQuestion = findOpenQuestion(file, answers);
  const dateOrder = file.dateOrder ?? answers.dateOrder;
  if (openQuestion || !dateOrder) return { ...EMPTY_PLAN, problem: openQuestion };

  const customerProblem = findCustomerProblem(answers.customer);
  const { lineNumbers, ...planned } = await planEntries(selectUserRows(file, answers.user), {
    data,
    createId,
    now,
    conventions: {
      dateOrder,
      hasFractionalBreaks: file.rows.some((row) => isFractionalNumber(row.break)),
      hasSeveralUsers: file.users.length > 0,
    },
    fallbackCustomer: customerProblem ? undefined : answers.customer,
    fallbackProjectName: localizer.t('csvImport.fallbackProjectName'),
    onProgress: (fraction) => onProgress?.(fraction * ROW_PROGRESS_SHARE),
  });
  if (planned.entries.length > MAX_IMPORT_ENTRY_COUNT) {
    return { ...EMPTY_PLAN, problem: { code: 'tooManyEntries' } };
  }

  const review = await reviewMonths(addPlannedRecords(data, planned), lineNumbers, (fraction) =>
    onProgress?.(ROW_PROGRESS_SHARE + fraction * (1 - ROW_PROGRESS_SHARE)),
  );
  return {
    ...planned,
    ...review,
    problem: planned.rowsWithoutCustomerCount > 0 ? customerProblem : undefined,
    unreadableRows: sortByLineNumber(file.unreadableRows.concat(planned.unreadableRows)),
    sheetsToReset: listAffectedSheets(data.monthSheets, planned.entries),
  };
}
