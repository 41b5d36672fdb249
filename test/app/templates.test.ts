import type { DeviceState } from '@test/support/app/fakeDevice';

import { screen } from '@testing-library/react-native';

import { EXTRACTION_TIMEOUT_MS } from '@test/support/app/fakeTemplateExtractor';
import {
  fillField,
  getControl,
  openCustomer,
  openPreview,
  openTab,
  pickOption,
  tap,
  tapInOrder,
} from '@test/support/app/interactions';
import { advanceTimers, launchApp, readStoredData } from '@test/support/app/launchApp';
import {
  buildAppData,
  buildCustomer,
  buildEntry,
  buildSettings,
  buildTemplate,
  TEMPLATE_ID,
} from '@test/support/builders';

const FAILURE_MESSAGE =
  "Couldn't read the template — try a clearer photo or use the standard layout";
const CONSENTING_DATA = buildAppData({
  settings: buildSettings({ aiConsentAt: '2026-01-05T10:00:00.000Z' }),
  timeEntries: [buildEntry()],
});

async function photographTemplate(state?: Partial<DeviceState>) {
  const device = await launchApp(CONSENTING_DATA, state);
  await openCustomer();
  await tapInOrder('Photograph template', 'Take a photo');
  return device;
}

describe('template photo', () => {
  it('names the provider and suggests a blank form before the first upload', async () => {
    const device = await launchApp(buildAppData());
    await openCustomer();

    await tapInOrder('Photograph template', 'Choose from library');

    expect(screen.getByText(/to Example AI Ltd.*a blank form is best/s)).toBeOnTheScreen();
    expect(device.services.templateExtractor.requests).toEqual([]);
  });

  it('stores the consent and uploads once the user agrees', async () => {
    const device = await launchApp(buildAppData());
    await openCustomer();

    await tapInOrder('Photograph template', 'Take a photo', 'Agree');

    expect((await readStoredData(device)).settings.aiConsentAt).toBe('2026-03-12T08:00:00.000Z');
    expect(screen.getByText('Review template')).toBeOnTheScreen();
  });

  it('asks again after the consent is revoked in Settings', async () => {
    await launchApp(CONSENTING_DATA);
    await openTab('Settings');

    await tap('Revoke consent');
    await openCustomer();
    await tapInOrder('Photograph template', 'Take a photo');

    expect(screen.getByText('Send the photo to an AI model?')).toBeOnTheScreen();
  });

  it('sends only the re-encoded photo and the language', async () => {
    const device = await photographTemplate();

    expect(device.services.templateExtractor.requests).toStrictEqual([
      { imageBase64: 'jpeg of form.heic', language: 'en' },
    ]);
  });

  it('saves the detected layout with suggested bindings in mode ok', async () => {
    const device = await photographTemplate({ extractorMode: 'ok' });
    expect((await readStoredData(device)).templates).toEqual([]);

    await tap('Save');

    expect((await readStoredData(device)).templates).toMatchObject([
      {
        headerFields: ['Berater', 'Kostenstelle'],
        headerFieldBindings: [{ source: 'freelancerName' }, { source: 'none' }],
        orientation: 'landscape',
        sourceModel: 'test-model',
      },
    ]);
  });

  it.each(['refuse', 'garbage'] as const)(
    'shows the failure and saves nothing in mode %s',
    async (extractorMode) => {
      const device = await photographTemplate({ extractorMode });

      expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
      expect(await readStoredData(device)).toEqual(CONSENTING_DATA);
    },
  );

  it('shows progress and then the failure, without a retry, in mode slow', async () => {
    const device = await photographTemplate({ extractorMode: 'slow' });
    expect(screen.getByText('Reading the template')).toBeOnTheScreen();

    await advanceTimers(EXTRACTION_TIMEOUT_MS);

    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(device.services.templateExtractor.requests).toHaveLength(1);
  });

  it('ends a cancelled upload without an error', async () => {
    await photographTemplate({ extractorMode: 'slow' });

    await tap('Cancel');

    expect(screen.queryByText('Reading the template')).toBeNull();
    expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
  });

  it('offers the library if the camera is denied', async () => {
    await photographTemplate({ isCameraDenied: true });

    await tap('Choose from library');

    expect(screen.getByText('Review template')).toBeOnTheScreen();
  });

  it('links to the system settings if the camera is denied', async () => {
    const device = await photographTemplate({ isCameraDenied: true });

    await tap('Open Settings');

    expect(device.services.photoPicker.openPermissionSettings).toHaveBeenCalledTimes(1);
  });

  it('asks before a detected layout is left unsaved', async () => {
    await photographTemplate();

    await tap('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('template editor', () => {
  async function openSavedTemplate(template = buildTemplate()) {
    const device = await launchApp(
      buildAppData({
        customers: [buildCustomer({ templateId: TEMPLATE_ID })],
        templates: [template],
        timeEntries: [buildEntry({ description: 'API' })],
      }),
    );
    await openCustomer();
    await tap('Custom template');
    return device;
  }

  it('opens from the standard layout offline and without consent', async () => {
    const device = await launchApp(buildAppData(), { isOnline: false });
    await openCustomer();

    await tapInOrder('Standard layout', 'Remove Break', 'Save');

    expect((await readStoredData(device)).templates[0]?.columns).toHaveLength(8);
  });

  it('renames, reorders, drops and adds columns', async () => {
    const device = await openSavedTemplate();

    await fillField('Total hours', 'Arbeitszeit');
    await tapInOrder('Move Tätigkeit up', 'Remove Datum', 'Add column', 'Break', 'Save');

    expect((await readStoredData(device)).templates).toMatchObject([
      {
        id: TEMPLATE_ID,
        columns: [{ label: 'Tätigkeit' }, { key: 'total', label: 'Arbeitszeit' }, { key: 'break' }],
      },
    ]);
  });

  it('previews a change before it is saved', async () => {
    await openSavedTemplate();

    await fillField('Total hours', 'Arbeitszeit');

    expect(
      screen.getByLabelText('Tuesday, 10 March, Tätigkeit API, Arbeitszeit 8.00'),
    ).toBeOnTheScreen();
  });

  it('refuses an empty label', async () => {
    const device = await openSavedTemplate();

    await fillField('Total hours', ' ');
    await tap('Save');

    expect(screen.getByText('Please fill this in.')).toBeOnTheScreen();
    expect((await readStoredData(device)).templates).toEqual([buildTemplate()]);
  });

  it('moves a header field together with its binding', async () => {
    const device = await openSavedTemplate(
      buildTemplate({ headerFields: ['Monat'], headerFieldBindings: [{ source: 'month' }] }),
    );

    await tap('Add header field');
    await fillField('Label', 'Bestellnummer');
    await fillField('Fixed text', '4711');
    await tapInOrder('Move Bestellnummer up', 'Save');

    expect((await readStoredData(device)).templates).toMatchObject([
      {
        headerFields: ['Bestellnummer', 'Monat'],
        headerFieldBindings: [{ source: 'text', text: '4711' }, { source: 'month' }],
      },
    ]);
  });

  it('binds a header field to a stored value', async () => {
    await openSavedTemplate(buildTemplate({ headerFields: ['Feld'] }));

    await pickOption('Value', 'Your name');

    expect(screen.getByText('Maria Mustermann')).toBeOnTheScreen();
  });

  it("applies the template's columns and orientation to the preview and the PDF", async () => {
    const device = await openSavedTemplate();
    await tapInOrder('Landscape', 'Save', 'Back');

    await openPreview();
    await tap('Export PDF');

    expect(getControl('Tuesday, 10 March')).toHaveAccessibleName(
      'Tuesday, 10 March, Tätigkeit API, Stunden 8.00',
    );
    expect(device.printedDocuments).toMatchObject([{ width: 842, height: 595 }]);
  });

  it('reverts to the standard layout on Delete', async () => {
    const device = await openSavedTemplate();

    await tapInOrder('Delete template', 'Delete');

    expect(getControl('Standard layout')).toBeOnTheScreen();
    expect((await readStoredData(device)).templates).toEqual([]);
  });
});
