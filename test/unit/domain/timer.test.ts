import {
  clearTimer,
  getElapsedSeconds,
  pauseTimer,
  resumeTimer,
  selectProject,
  startTimer,
} from '@/domain/timer';
import { buildAppData, buildTimer, OTHER_PROJECT_ID, PROJECT_ID } from '@test/support/builders';

import { buildPause, NOW } from './support';

const timer = buildTimer('2026-03-10T09:00');
const runningData = buildAppData({ runningTimer: timer });
const pausedData = pauseTimer(runningData, new Date('2026-03-10T10:00'));

describe('starting', () => {
  it('stores the project and the start', () => {
    expect(startTimer(buildAppData(), PROJECT_ID, NOW).runningTimer).toEqual({
      projectId: PROJECT_ID,
      startedAt: '2026-04-01T10:00:00.000Z',
      pauses: [],
    });
  });

  it('remembers the project for the next start', () => {
    const data = clearTimer(startTimer(buildAppData(), PROJECT_ID, NOW));
    expect(data.settings.lastProjectId).toBe(PROJECT_ID);
  });

  it('never replaces a running timer', () => {
    expect(startTimer(runningData, OTHER_PROJECT_ID, NOW)).toBe(runningData);
  });
});

describe('selectProject', () => {
  it('reassigns the whole run', () => {
    expect(selectProject(runningData, OTHER_PROJECT_ID).runningTimer).toEqual({
      ...timer,
      projectId: OTHER_PROJECT_ID,
    });
  });

  it('starts no timer', () => {
    expect(selectProject(buildAppData(), PROJECT_ID).runningTimer).toBeNull();
  });
});

describe('pausing', () => {
  it('stores a pause as an interval', () => {
    expect(resumeTimer(pausedData, new Date('2026-03-10T10:42')).runningTimer?.pauses).toEqual([
      buildPause('2026-03-10T10:00', '2026-03-10T10:42'),
    ]);
  });

  it('ignores a second pause', () => {
    expect(pauseTimer(pausedData, NOW)).toBe(pausedData);
  });

  it('ignores a resume without a pause', () => {
    expect(resumeTimer(runningData, NOW)).toBe(runningData);
  });

  it('never ends a pause before its start when the clock was set back', () => {
    expect(resumeTimer(pausedData, new Date('2026-03-10T09:30')).runningTimer?.pauses).toEqual([
      buildPause('2026-03-10T10:00', '2026-03-10T10:00'),
    ]);
  });
});

describe('getElapsedSeconds', () => {
  it('counts from startedAt', () => {
    expect(getElapsedSeconds(timer, new Date('2026-03-10T09:05:07'))).toBe(307);
  });

  it('excludes closed pauses', () => {
    const pauses = [buildPause('2026-03-10T09:10', '2026-03-10T09:40')];
    expect(getElapsedSeconds({ ...timer, pauses }, new Date('2026-03-10T10:00'))).toBe(1800);
  });

  it('stays constant during a pause', () => {
    expect(getElapsedSeconds(pausedData.runningTimer!, NOW)).toBe(3600);
  });

  it('is zero while the clock is before startedAt of a paused timer', () => {
    expect(getElapsedSeconds(pausedData.runningTimer!, new Date('2026-03-10T08:00'))).toBe(0);
  });

  it('is zero while the clock is before startedAt', () => {
    expect(getElapsedSeconds(timer, new Date('2026-03-10T08:00'))).toBe(0);
  });
});
