import type { AppData } from '@/models/appData';

import { fireEvent, screen } from '@testing-library/react-native';

import {
  fillField,
  getControl,
  getField,
  pickDateOrTime,
  tap,
  tapInOrder,
} from '@test/support/app/interactions';
import { advanceTimers, launchApp, readStoredData, setClock } from '@test/support/app/launchApp';
import {
  buildAppData,
  buildEntry,
  buildMonthSheet,
  buildProject,
  buildTimer,
} from '@test/support/builders';

/** Launches with a timer that has run since 09:00, and taps Stop at `now`. */
async function stopRun(now: string, overrides: Partial<AppData> = {}) {
  const device = await launchApp(
    buildAppData({ runningTimer: buildTimer('2026-03-12T09:00'), ...overrides }),
    { now },
  );
  await tap('Stop');
  return device;
}

describe('Stop sheet', () => {
  it('shows the automatic break and the worked time before saving', async () => {
    await stopRun('2026-03-12T13:15');

    expect(screen.getByText('4:15 − 0:30 automatic break')).toBeOnTheScreen();
    expect(screen.getByText('3.75 h')).toBeOnTheScreen();
  });

  it('removes the automatic break with one tap', async () => {
    const device = await stopRun('2026-03-12T13:15');

    await tapInOrder('No break', 'Save');

    expect((await readStoredData(device)).timeEntries).toMatchObject([
      { breakMinutes: 0, breakAuto: false },
    ]);
  });

  it('ends the run when Stop was tapped, not when Save is', async () => {
    const device = await stopRun('2026-03-12T13:00');

    await setClock(device, '2026-03-12T13:20');
    await tap('Save');

    expect(await readStoredData(device)).toMatchObject({
      timeEntries: [{ end: '13:00' }],
      runningTimer: null,
    });
  });

  it('saves corrected times', async () => {
    const device = await stopRun('2026-03-12T13:00');

    await pickDateOrTime('Start', '08:30');
    await pickDateOrTime('End', '12:45');
    await tap('Save');

    expect((await readStoredData(device)).timeEntries).toMatchObject([
      { start: '08:30', end: '12:45' },
    ]);
  });

  it('takes a picked end of 00:00 as 24:00', async () => {
    const device = await stopRun('2026-03-12T20:00');

    await pickDateOrTime('End', '00:00');
    await tap('Save');

    expect((await readStoredData(device)).timeEntries).toMatchObject([
      { date: '2026-03-12', end: '24:00' },
    ]);
  });

  it("moves a forgotten run's end back to its first day", async () => {
    const device = await stopRun('2026-03-14T10:00');

    await pickDateOrTime('End date', '2026-03-12');
    await pickDateOrTime('End', '17:00');
    await tap('Save');

    expect((await readStoredData(device)).timeEntries).toMatchObject([
      { date: '2026-03-12', start: '09:00', end: '17:00' },
    ]);
  });

  it('announces the split of a run across midnight', async () => {
    await stopRun('2026-03-13T00:15');

    expect(screen.getByText('Will be split at midnight into 2 entries.')).toBeOnTheScreen();
  });

  it('refuses a break that is longer than the run', async () => {
    const device = await stopRun('2026-03-12T09:20');

    await fillField('Break in minutes', '45');
    await tap('Save');

    expect(screen.getByText('The break is longer than the entry.')).toBeOnTheScreen();
    expect((await readStoredData(device)).timeEntries).toEqual([]);
  });

  it('refuses a description of more than 500 characters without cutting it', async () => {
    await stopRun('2026-03-12T13:00');

    await fillField('Description', 'x'.repeat(501));

    expect(screen.getByText('At most 500 characters; this has 501.')).toBeOnTheScreen();
    expect(getField('Description')).toHaveDisplayValue('x'.repeat(501));
  });

  it('prefills the break with the paused time', async () => {
    const device = await launchApp(buildAppData({ runningTimer: buildTimer('2026-03-12T09:00') }), {
      now: '2026-03-12T12:00',
    });
    await tap('Pause');
    await setClock(device, '2026-03-12T12:42');
    await tap('Resume');
    await setClock(device, '2026-03-12T17:00');

    await tap('Stop');
    expect(getField('Break in minutes')).toHaveDisplayValue('42');
    await tap('Save');

    expect((await readStoredData(device)).timeEntries).toMatchObject([
      { breakMinutes: 42, breakAuto: false },
    ]);
  });

  it('fills in a recent description of the project with one tap', async () => {
    await stopRun('2026-03-12T13:00', {
      timeEntries: [buildEntry({ description: 'Code review' })],
    });

    await tap('Code review');

    expect(getField('Description')).toHaveDisplayValue('Code review');
  });

  it("takes the work mode from the project's default", async () => {
    const device = await stopRun('2026-03-12T13:00', {
      projects: [buildProject({ defaultMode: 'onsite' })],
    });

    await tap('Save');

    expect((await readStoredData(device)).timeEntries).toMatchObject([{ mode: 'onsite' }]);
  });

  it('asks for the times if the clock is before the start', async () => {
    const device = await stopRun('2026-03-12T08:00');

    await tap('Save');

    expect(screen.getByText(/clock is earlier than the timer's start/)).toBeOnTheScreen();
    expect((await readStoredData(device)).timeEntries).toEqual([]);
  });

  it('keeps the timer and the typed description when the sheet is closed', async () => {
    await stopRun('2026-03-12T13:00');
    await fillField('Description', 'Half a sentence');

    fireEvent(getField('Description'), 'accessibilityEscape');
    await advanceTimers();
    expect(screen.queryByText('Save time')).toBeNull();
    await tap('Stop');

    expect(getField('Description')).toHaveDisplayValue('Half a sentence');
  });

  it('discards the run only after a confirmation', async () => {
    const device = await stopRun('2026-03-12T13:00');

    await tap('Discard');
    expect((await readStoredData(device)).runningTimer).not.toBeNull();
    await tap('Discard time');

    expect(await readStoredData(device)).toMatchObject({ runningTimer: null, timeEntries: [] });
  });

  it('saves one entry on a double tap', async () => {
    const device = await stopRun('2026-03-12T13:00');

    fireEvent.press(getControl('Save'));
    await tap('Save');

    expect((await readStoredData(device)).timeEntries).toHaveLength(1);
  });

  it('keeps the input after a failed write, so that saving again works', async () => {
    const device = await stopRun('2026-03-12T13:00');
    await fillField('Description', 'Workshop');
    device.state.isDiskFull = true;

    await tap('Save');
    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
    device.state.isDiskFull = false;
    await tap('Save');

    expect((await readStoredData(device)).timeEntries).toMatchObject([{ description: 'Workshop' }]);
  });

  it('warns before a run resets an exported sheet', async () => {
    const device = await stopRun('2026-03-12T13:00', { monthSheets: [buildMonthSheet()] });

    await tapInOrder('Save', 'Save anyway');

    expect((await readStoredData(device)).monthSheets).toEqual([]);
  });
});
