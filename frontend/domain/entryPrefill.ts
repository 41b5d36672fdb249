import type { AppData } from '@/models/appData';

import { listActiveAssignments, listCustomerProjects } from './customers';
import type { EntryFields } from './entryChanges';
import { formatMinuteOfDay, MINUTES_PER_DAY, parseMinuteOfDay } from './localTime';
import { findLatestEntry } from './recentUse';

const FOLLOW_UP_MINUTES = 60;
const DEFAULT_TIMES = { start: '09:00', end: '17:00', breakMinutes: 0, breakAuto: true };

function listCandidateProjects(data: AppData, customerId?: string) {
  if (!customerId) return listActiveAssignments(data).map(({ project }) => project);
  const projects = listCustomerProjects(data.projects, customerId);
  const activeProjects = projects.filter((project) => !project.archived);
  return activeProjects.length > 0 ? activeProjects : projects;
}

/**
 * Proposes a new entry on `date` from the latest one: the same project, times and mode.
 * On the latest entry's own day it proposes the following hour. Undefined without a project.
 */
export function prefillEntry(
  data: AppData,
  date: string,
  customerId?: string,
): EntryFields | undefined {
  const projects = listCandidateProjects(data, customerId);
  const [firstProject] = projects;
  if (!firstProject) return undefined;

  const latest = findLatestEntry(
    data.timeEntries,
    projects.map((project) => project.id),
  );
  if (!latest) {
    return { ...DEFAULT_TIMES, date, projectId: firstProject.id, mode: firstProject.defaultMode };
  }

  const { projectId, mode, start, end, breakMinutes, breakAuto } = latest;
  const followUpEnd = parseMinuteOfDay(end) + FOLLOW_UP_MINUTES;
  const times =
    latest.date === date && followUpEnd <= MINUTES_PER_DAY
      ? { start: end, end: formatMinuteOfDay(followUpEnd), breakMinutes: 0, breakAuto: false }
      : { start, end, breakMinutes, breakAuto };
  return { ...times, date, projectId, mode };
}
