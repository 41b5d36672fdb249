import { screen } from '@testing-library/react-native';

import * as textModule from '@/components/Text';
import {
  getControl,
  pickOption,
  queryControl,
  tap,
  tapInOrder,
} from '@test/support/app/interactions';
import {
  advanceTimers,
  changeAppState,
  launchApp,
  launchOnDevice,
  quitApp,
  readStoredData,
  setClock,
} from '@test/support/app/launchApp';
import {
  buildAppData,
  buildCustomer,
  buildEntry,
  buildOtherCustomerEntry,
  buildProject,
  buildSettings,
  buildTimer,
  buildTwoCustomerData,
  OTHER_PROJECT_ID,
  PROJECT_ID,
} from '@test/support/builders';

const RUNNING_SINCE_NINE = { runningTimer: buildTimer('2026-03-12T09:00') };
const START_OTHER_PROJECT = 'Start Datenmigration · Kranich Logistik AG';

describe('Track', () => {
  it('starts the last-used project with one tap', async () => {
    const device = await launchApp(
      buildTwoCustomerData({ settings: buildSettings({ lastProjectId: PROJECT_ID }) }),
    );

    await tap('Start');

    expect((await readStoredData(device)).runningTimer).toEqual(buildTimer('2026-03-12T09:00'));
    expect(device.services.haptics.playImpact).toHaveBeenCalledTimes(1);
  });

  it('starts a recent project with one tap', async () => {
    const device = await launchApp(buildTwoCustomerData({ timeEntries: [buildEntry()] }));

    await tap(START_OTHER_PROJECT);

    expect((await readStoredData(device)).runningTimer?.projectId).toBe(OTHER_PROJECT_ID);
  });

  it('shows an error and keeps the timer stopped if the start cannot be stored', async () => {
    const device = await launchApp(buildAppData());
    device.state.isDiskFull = true;

    await tap('Start');

    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
    expect(queryControl('Stop')).toBeNull();
  });

  it("adds the running timer to today's total", async () => {
    const timeEntries = [buildEntry({ date: '2026-03-12', start: '07:00', end: '08:30' })];
    const device = await launchApp(buildAppData({ ...RUNNING_SINCE_NINE, timeEntries }));

    await setClock(device, '2026-03-12T13:15');

    expect(screen.getByLabelText('Today 5.75 h')).toBeOnTheScreen();
  });

  it('re-renders no text but the elapsed time on a tick', async () => {
    const textSpy = jest.spyOn(textModule, 'Text');
    const device = await launchApp(buildAppData(RUNNING_SINCE_NINE), {
      now: '2026-03-12T10:00:00',
    });
    await advanceTimers(10_000);
    textSpy.mockClear();

    await setClock(device, '2026-03-12T10:00:01');

    expect(textSpy.mock.calls.map(([props]) => props.children)).toEqual(['01:00:01']);
    quitApp();
    textSpy.mockRestore();
  });

  it('moves the date and the total on at midnight', async () => {
    const device = await launchApp(buildAppData({ runningTimer: buildTimer('2026-03-12T22:00') }), {
      now: '2026-03-12T23:59',
    });

    await setClock(device, '2026-03-13T00:30');

    expect(screen.getByText('Friday, 13 March')).toBeOnTheScreen();
    expect(screen.getByLabelText('Today 0.50 h')).toBeOnTheScreen();
  });

  it('shows the new day as soon as the app returns from the background', async () => {
    const device = await launchApp(
      buildAppData({ timeEntries: [buildEntry({ date: '2026-03-12' })] }),
    );

    device.state.now = '2026-03-16T08:00';
    await changeAppState('active');

    expect(screen.getByText('Monday, 16 March')).toBeOnTheScreen();
    expect(screen.getByLabelText('Today 0.00 h')).toBeOnTheScreen();
  });

  it("stacks the week's bars by customer", async () => {
    const timeEntries = [
      buildEntry({ end: '12:00' }),
      buildOtherCustomerEntry({ start: '13:00', end: '14:30' }),
    ];

    await launchApp(buildTwoCustomerData({ timeEntries }));

    expect(
      screen.getByRole('img', {
        name: 'Tuesday, 10 March, 4.50 h, Kranich Logistik AG 1.50, Nordlicht Energie GmbH 3.00',
      }),
    ).toBeOnTheScreen();
  });

  it('reassigns the whole run through the picker', async () => {
    const device = await launchApp(buildTwoCustomerData(RUNNING_SINCE_NINE), {
      now: '2026-03-12T11:00',
    });

    await pickOption('Project', 'Datenmigration · Kranich Logistik AG');

    expect((await readStoredData(device)).runningTimer).toEqual(
      buildTimer('2026-03-12T09:00', { projectId: OTHER_PROJECT_ID }),
    );
  });

  it('keeps a pause across a restart', async () => {
    const device = await launchApp(buildAppData(RUNNING_SINCE_NINE), { now: '2026-03-12T10:00' });
    await tap('Pause');

    quitApp();
    device.state.now = '2026-03-12T11:00';
    await launchOnDevice(device);

    expect(screen.getByRole('timer')).toHaveTextContent('01:00:00');
    expect(screen.getByText('Paused since 10:00')).toBeOnTheScreen();
  });

  it('leaves the run alone if the user declines to switch projects', async () => {
    const device = await launchApp(buildTwoCustomerData(RUNNING_SINCE_NINE));

    await tapInOrder(START_OTHER_PROJECT, 'Cancel');

    expect(await readStoredData(device)).toMatchObject({ ...RUNNING_SINCE_NINE, timeEntries: [] });
  });

  it('saves the current run and starts the next when the user switches projects', async () => {
    const device = await launchApp(buildTwoCustomerData(RUNNING_SINCE_NINE), {
      now: '2026-03-12T11:00',
    });

    await tapInOrder(START_OTHER_PROJECT, 'Stop and switch', 'Save');

    expect(await readStoredData(device)).toMatchObject({
      timeEntries: [{ projectId: PROJECT_ID, end: '11:00' }],
      runningTimer: buildTimer('2026-03-12T11:00', { projectId: OTHER_PROJECT_ID }),
    });
  });

  it('asks about a forgotten timer after twelve hours', async () => {
    const device = await launchApp(buildAppData(RUNNING_SINCE_NINE), { now: '2026-03-12T21:00' });
    expect(queryControl(/^Forgot the timer/)).toBeNull();

    await setClock(device, '2026-03-12T21:01');
    await tap(/^Forgot the timer/);

    expect(screen.getByText(/ran for more than 12 hours/)).toBeOnTheScreen();
  });

  it("shows the selected customer's remaining budget", async () => {
    await launchApp(
      buildAppData({
        customers: [buildCustomer({ monthlyBudgetHours: 20 })],
        timeEntries: [buildEntry()],
      }),
    );

    expect(screen.getByRole('progressbar', { name: 'Budget 20 h, 12.00 left' })).toBeOnTheScreen();
  });

  it('disables Start if every project is archived', async () => {
    await launchApp(buildAppData({ projects: [buildProject({ archived: true })] }));

    expect(screen.getByText('No active project')).toBeOnTheScreen();
    expect(getControl('Start')).toBeDisabled();
  });
});
