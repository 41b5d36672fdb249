import { getLocalDate } from '@/domain/calendar';
import { updateCustomer, updateProject } from '@/domain/customers';
import { startTimer } from '@/domain/timer';
import type { AppData } from '@/models/appData';
import { MAX_DESCRIPTION_LENGTH } from '@/models/timeEntry';

import { createSampleData } from './sampleData';
import { createSampleEntry, getCyclicItem } from './sampleRecords';

const LONGEST_NAME =
  'Arbeitsgemeinschaft Donaudampfschifffahrt & Rhein-Main-Binnenlogistik GmbH Co KG';
const LONGEST_DESCRIPTION =
  'Anforderungen an die Zählerstandserfassung mit dem Fachbereich abgestimmt. '
    .repeat(7)
    .slice(0, MAX_DESCRIPTION_LENGTH);
const FORGOTTEN_TIMER_AGE_MS = 20 * 3600 * 1000;

/** The longest texts, customer terms, an archive, a forgotten timer and every month-end finding. */
export function createEdgeCaseData(now: Date): AppData {
  let data = createSampleData(now);
  const project = getCyclicItem(data.projects, 0);
  data = updateCustomer(data, project.customerId, {
    name: LONGEST_NAME,
    roundingMinutes: 15,
    hoursPerPersonDay: 8,
    monthlyBudgetHours: 80,
  });
  data = updateCustomer(data, getCyclicItem(data.customers, 1).id, { monthlyBudgetHours: 10 });
  data = updateCustomer(data, getCyclicItem(data.customers, 2).id, { archived: true });
  data = updateProject(data, project.id, {
    name: 'Modernisierung des Kundenportals und der Abrechnungsschnittstellen',
  });
  data = startTimer(data, project.id, new Date(now.getTime() - FORGOTTEN_TIMER_AGE_MS));

  const entries = [
    { start: '00:30', end: '08:50' },
    { start: '11:00', end: '11:20' },
    { start: '17:00', end: '23:00' },
  ].map((times, index) => ({
    ...createSampleEntry(data.timeEntries.length + index, project, {
      ...times,
      date: getLocalDate(now),
      breakText: '',
    }),
    description: LONGEST_DESCRIPTION,
  }));
  const settings = {
    ...data.settings,
    federalState: 'BE',
    aiConsentAt: now.toISOString(),
  } as const;
  return { ...data, settings, timeEntries: [...data.timeEntries, ...entries] };
}
