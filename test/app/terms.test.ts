import { screen } from '@testing-library/react-native';

import {
  fillField,
  openCustomer,
  openPreview,
  openTab,
  pickOption,
  tap,
  tapInOrder,
} from '@test/support/app/interactions';
import { launchApp, readStoredData } from '@test/support/app/launchApp';
import { buildAppData, buildCustomer, buildEntry } from '@test/support/builders';
import { findWorkbookRow } from '@test/support/readWorkbook';

async function openTerms() {
  await openCustomer();
  await tap('Terms');
}

describe('customer terms', () => {
  it('saves every term, with a decimal comma or point', async () => {
    const device = await launchApp(buildAppData());
    await openTerms();

    await pickOption('Rounding', 'To 15 minutes');
    await tap('Round up');
    await fillField('Hours per person-day', '7,5');
    await fillField('Monthly budget in hours', '120.25');
    await pickOption('Timesheet language', 'German');
    await tap('Save');

    expect((await readStoredData(device)).customers).toMatchObject([
      {
        roundingMinutes: 15,
        roundingMode: 'up',
        hoursPerPersonDay: 7.5,
        monthlyBudgetHours: 120.25,
        sheetLanguage: 'de',
      },
    ]);
  });

  it.each(['0', '25', '7:30', '1.000'])('refuses %s hours per person-day', async (text) => {
    await launchApp(buildAppData());
    await openTerms();

    await fillField('Hours per person-day', text);

    expect(screen.getByText(/Enter a number from 1 to 24/)).toBeOnTheScreen();
  });

  it.each([
    [0, 'nearest', '7.73'],
    [6, 'nearest', '7.70'],
    [6, 'up', '7.80'],
    [15, 'nearest', '7.75'],
    [15, 'up', '7.75'],
    [30, 'nearest', '7.50'],
    [30, 'up', '8.00'],
  ] as const)(
    'shows the same total on the card, in the preview and in both files at %i %s',
    async (roundingMinutes, roundingMode, expectedTotal) => {
      const device = await launchApp(
        buildAppData({
          customers: [buildCustomer({ roundingMinutes, roundingMode })],
          timeEntries: [buildEntry({ end: '16:44' })],
        }),
      );
      await openTab('Timesheets');

      await tapInOrder(`Nordlicht Energie GmbH, ${expectedTotal} h`, 'Export PDF', 'Export Excel');

      expect(screen.getByLabelText(`Total ${expectedTotal}`)).toBeOnTheScreen();
      expect(device.printedDocuments[0]?.html).toContain(`>${expectedTotal}<`);
      expect(
        findWorkbookRow(device.sharedFiles[1]?.content as Uint8Array, 'hours on 1 working day'),
      ).toContain(expectedTotal);
    },
  );

  it("keeps an exported sheet's figures when the terms change", async () => {
    await launchApp(buildAppData({ timeEntries: [buildEntry({ end: '16:50' })] }));
    await openPreview();
    await tapInOrder('Export PDF', 'More actions', 'Terms');

    await pickOption('Rounding', 'To 30 minutes');
    await tap('Save');

    expect(screen.getByLabelText('Total 7.83')).toBeOnTheScreen();
  });

  it('shows an exceeded budget on the timesheet card', async () => {
    await launchApp(
      buildAppData({
        customers: [buildCustomer({ monthlyBudgetHours: 6 })],
        timeEntries: [buildEntry()],
      }),
    );

    await openTab('Timesheets');

    expect(screen.getByText('2.00 over')).toBeOnTheScreen();
  });

  it("writes the files in the customer's language", async () => {
    const device = await launchApp(
      buildAppData({
        customers: [buildCustomer({ sheetLanguage: 'de' })],
        timeEntries: [buildEntry()],
      }),
    );
    await openPreview();

    await tap('Export PDF');

    expect(device.sharedFiles[0]?.fileName).toMatch(/^Leistungsnachweis_/);
    expect(device.printedDocuments[0]?.html).toContain('8,00');
  });
});
