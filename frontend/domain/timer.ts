import type { AppData } from '@/models/appData';
import type { Pause, RunningTimer } from '@/models/runningTimer';

import { getEpochMinute } from './localTime';
import type { MinuteRange } from './midnightSplit';

export function findOpenPause(timer: RunningTimer): Pause | undefined {
  return timer.pauses.find((pause) => pause.endedAt === undefined);
}

/** Returns the start of the open pause, or `now` while the timer runs. */
export function getRunEnd(timer: RunningTimer, now: Date): Date {
  const openPause = findOpenPause(timer);
  return openPause ? new Date(openPause.startedAt) : now;
}

function listClosedPauses(timer: RunningTimer): { start: Date; end: Date }[] {
  return timer.pauses.flatMap(({ startedAt, endedAt }) =>
    endedAt === undefined ? [] : [{ start: new Date(startedAt), end: new Date(endedAt) }],
  );
}

export function listPauseRanges(timer: RunningTimer): MinuteRange[] {
  return listClosedPauses(timer).map(({ start, end }) => ({
    start: getEpochMinute(start),
    end: getEpochMinute(end),
  }));
}

/** Returns the time since `startedAt` without the pauses; zero if the clock was set back. */
export function getElapsedSeconds(timer: RunningTimer, now: Date): number {
  if (now.getTime() < Date.parse(timer.startedAt)) return 0;
  const pausedMs = listClosedPauses(timer).reduce(
    (sum, { start, end }) => sum + end.getTime() - start.getTime(),
    0,
  );
  const elapsedMs = getRunEnd(timer, now).getTime() - Date.parse(timer.startedAt) - pausedMs;
  return Math.max(0, Math.floor(elapsedMs / 1000));
}

/** Makes `projectId` the project of the next start, and of the whole current run. */
export function selectProject(data: AppData, projectId: string): AppData {
  const { settings } = data;
  return {
    ...data,
    settings:
      settings.lastProjectId === projectId ? settings : { ...settings, lastProjectId: projectId },
    runningTimer: data.runningTimer && { ...data.runningTimer, projectId },
  };
}

/** Does nothing while a timer runs, so a second tap cannot replace the run. */
export function startTimer(data: AppData, projectId: string, now: Date): AppData {
  if (data.runningTimer) return data;
  const runningTimer = { projectId, startedAt: now.toISOString(), pauses: [] };
  return selectProject({ ...data, runningTimer }, projectId);
}

/** Keeps the timer's timestamps in order when the device clock was set back. */
function getNextTimestamp(timer: RunningTimer, now: Date): string {
  const lastPause = timer.pauses.at(-1);
  const lastTimestamp = lastPause?.endedAt ?? lastPause?.startedAt ?? timer.startedAt;
  return new Date(Math.max(now.getTime(), Date.parse(lastTimestamp))).toISOString();
}

export function pauseTimer(data: AppData, now: Date): AppData {
  const timer = data.runningTimer;
  if (!timer || findOpenPause(timer)) return data;
  const pauses = [...timer.pauses, { startedAt: getNextTimestamp(timer, now) }];
  return { ...data, runningTimer: { ...timer, pauses } };
}

export function resumeTimer(data: AppData, now: Date): AppData {
  const timer = data.runningTimer;
  if (!timer || !findOpenPause(timer)) return data;
  const endedAt = getNextTimestamp(timer, now);
  const pauses = timer.pauses.map((pause) => ({ ...pause, endedAt: pause.endedAt ?? endedAt }));
  return { ...data, runningTimer: { ...timer, pauses } };
}

export function clearTimer(data: AppData): AppData {
  return { ...data, runningTimer: null };
}
