import { screen } from '@testing-library/react-native';

import { getControl, openPreview, tap } from '@test/support/app/interactions';
import { launchApp } from '@test/support/app/launchApp';
import { buildAppData, buildEntry, buildTimer } from '@test/support/builders';

const AUTOMATIC_BREAK = { breakMinutes: 30, breakAuto: true };
const TWO_AUTOMATIC_BREAKS = [
  buildEntry({ end: '14:00', ...AUTOMATIC_BREAK }),
  buildEntry({ start: '15:00', ...AUTOMATIC_BREAK }),
];

describe('month-end check', () => {
  it('is absent when there is nothing to report', async () => {
    await launchApp(buildAppData({ timeEntries: [buildEntry()] }));

    await openPreview();

    expect(screen.queryByText(/to check this month/)).toBeNull();
  });

  it.each([
    ['Entries overlap', [buildEntry({ start: '08:00' }), buildEntry()]],
    ['More than 12 hours', [buildEntry({ start: '08:00', end: '20:01' })]],
    [
      'The automatic break leaves 0 hours',
      [buildEntry({ start: '08:00', end: '08:30', ...AUTOMATIC_BREAK })],
    ],
  ])('opens the entry of the finding "%s"', async (finding, timeEntries) => {
    await launchApp(buildAppData({ timeEntries }));
    await openPreview();

    await tap(finding);

    expect(getControl('Start, 08:00')).toBeOnTheScreen();
  });

  it('leads to a timer that still runs', async () => {
    await launchApp(
      buildAppData({ timeEntries: [buildEntry()], runningTimer: buildTimer('2026-03-12T08:00') }),
    );
    await openPreview();

    await tap('A timer is still running');

    expect(getControl('Stop')).toBeOnTheScreen();
  });

  it('removes a surplus automatic break with one tap', async () => {
    await launchApp(buildAppData({ timeEntries: TWO_AUTOMATIC_BREAKS }));
    await openPreview();

    await tap('Remove break');

    expect(screen.getByLabelText('Total 6.50')).toBeOnTheScreen();
    expect(screen.queryByText(/to check this month/)).toBeNull();
  });

  it('does not block an export', async () => {
    const device = await launchApp(buildAppData({ timeEntries: TWO_AUTOMATIC_BREAKS }));
    await openPreview();

    await tap('Export PDF');

    expect(device.sharedFiles).toHaveLength(1);
  });
});
