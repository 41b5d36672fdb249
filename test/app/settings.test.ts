import { screen } from '@testing-library/react-native';

import {
  fillField,
  getControl,
  openTab,
  pickOption,
  queryControl,
  tap,
  tapInOrder,
} from '@test/support/app/interactions';
import { launchApp, readStoredData } from '@test/support/app/launchApp';
import { buildAppData, buildEntry, createTestId } from '@test/support/builders';

describe('Settings', () => {
  it('saves the name and the tax ID', async () => {
    await launchApp();
    await openTab('Settings');

    await tap('Add your name');
    await fillField('Your name', 'Erika Beispiel');
    await fillField('Tax ID', 'DE123456789');
    await tap('Save');

    expect(getControl('Erika Beispiel, Tax ID DE123456789')).toBeOnTheScreen();
  });

  it('saves the default work mode', async () => {
    const device = await launchApp();
    await openTab('Settings');

    await pickOption('Default work mode', 'On-site');

    expect((await readStoredData(device)).settings.defaultMode).toBe('onsite');
  });

  it('shows English, read-only, on a French device', async () => {
    await launchApp(undefined, { languageCode: 'fr' });

    await openTab('Settings');

    expect(screen.getByText('English, follows the device')).toBeOnTheScreen();
    expect(queryControl('Language')).toBeNull();
  });

  it("shows the app's version", async () => {
    await launchApp();

    await openTab('Settings');

    expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
  });

  it("shows a font's licence", async () => {
    await launchApp();
    await openTab('Settings');

    await tapInOrder('Licences', 'Nunito');

    expect(screen.getByText(/SIL Open Font License/)).toBeOnTheScreen();
  });
});

describe('error boundary', () => {
  it('leads back to the app, with the data intact, after a render error', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    await launchApp(
      buildAppData({
        timeEntries: [buildEntry({ date: '2026-03-12', projectId: createTestId(99) })],
      }),
    );

    await openTab('Entries');
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    await tap('Back to the app');

    expect(screen.getByLabelText('Today 8.00 h')).toBeOnTheScreen();
  });
});
