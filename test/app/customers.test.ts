import { screen } from '@testing-library/react-native';

import {
  fillField,
  getControl,
  listWheelOptions,
  openCustomer,
  openTab,
  pickOption,
  tap,
  tapInOrder,
} from '@test/support/app/interactions';
import { launchApp, readStoredData } from '@test/support/app/launchApp';
import {
  buildAppData,
  buildCustomer,
  buildEntry,
  buildProject,
  buildTimer,
  buildTwoCustomerData,
} from '@test/support/builders';

describe('Customers', () => {
  it('creates the first customer from a name alone, ready to track', async () => {
    const device = await launchApp();

    await tap('Add a customer');
    await fillField('Name', ' Hafenkontor ');
    await tap('Save');

    expect(await readStoredData(device)).toMatchObject({
      customers: [{ name: 'Hafenkontor' }],
      projects: [{ name: 'General' }],
    });
    expect(getControl('Start')).toBeEnabled();
  });

  it('gives a new customer the first unused colour', async () => {
    await launchApp(buildAppData());
    await openTab('Customers');

    await tap('Add a customer');

    expect(getControl('Blue', 'radio')).toBeChecked();
  });

  it.each([
    ['an empty name', '  ', 'Please fill this in.'],
    ['a name of 81 characters', 'x'.repeat(81), 'At most 80 characters; this has 81.'],
    ["another customer's name", 'nordlicht energie gmbh', 'This name is already in use.'],
  ])('refuses %s', async (_case, name, expectedError) => {
    const device = await launchApp(buildAppData());
    await openTab('Customers');
    await tap('Add a customer');

    await fillField('Name', name);
    await tap('Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect((await readStoredData(device)).customers).toHaveLength(1);
  });

  it("lists this month's hours", async () => {
    await launchApp(
      buildAppData({ timeEntries: [buildEntry(), buildEntry({ date: '2026-02-10' })] }),
    );

    await openTab('Customers');

    expect(getControl('Nordlicht Energie GmbH')).toHaveAccessibleName(
      'Nordlicht Energie GmbH, 8.00 h, Kundenportal',
    );
  });

  it('deletes a customer without entries after a confirmation', async () => {
    const device = await launchApp(buildAppData());
    await openCustomer();

    await tapInOrder('More actions', 'Delete', 'Delete');

    expect(await readStoredData(device)).toMatchObject({ customers: [], projects: [] });
    expect(screen.getByText('Add a customer to start tracking')).toBeOnTheScreen();
  });

  it('offers to archive a customer with entries instead of deleting', async () => {
    const device = await launchApp(buildAppData({ timeEntries: [buildEntry()] }));
    await openCustomer();

    await tapInOrder('More actions', 'Delete', 'Archive');

    expect((await readStoredData(device)).customers).toMatchObject([{ archived: true }]);
  });

  it('leaves an archived customer out of the project picker', async () => {
    const data = buildTwoCustomerData();
    await launchApp({
      ...data,
      customers: [data.customers[0]!, { ...data.customers[1]!, archived: true }],
    });

    await tap('Project');

    expect(listWheelOptions('Project')).toEqual(['Kundenportal · Nordlicht Energie GmbH']);
  });

  it('restores an archived customer', async () => {
    const device = await launchApp(
      buildAppData({ customers: [buildCustomer({ archived: true })] }),
    );
    await openCustomer();

    await tapInOrder('More actions', 'Restore');

    expect((await readStoredData(device)).customers).toMatchObject([{ archived: false }]);
  });
});

describe('projects', () => {
  it('adds a project with its colour and default mode', async () => {
    const device = await launchApp(buildAppData());
    await openCustomer();

    await tap('Add project');
    await fillField('Project name', 'Betrieb');
    await pickOption('Default work mode', 'On-site');
    await tap('Green', 'radio');
    await tap('Save');

    expect(getControl('Betrieb, On-site')).toBeOnTheScreen();
    expect((await readStoredData(device)).projects[1]?.color).toBe('#5E8C1F');
  });

  it('offers to archive a project with a running timer instead of deleting', async () => {
    const device = await launchApp(buildAppData({ runningTimer: buildTimer('2026-03-12T08:00') }));
    await openCustomer();

    await tapInOrder('Kundenportal', 'More actions', 'Delete', 'Archive');

    expect((await readStoredData(device)).projects).toMatchObject([{ archived: true }]);
  });

  it('restores an archived project', async () => {
    await launchApp(buildAppData({ projects: [buildProject({ archived: true })] }));
    await openCustomer();

    await tapInOrder('Kundenportal, Archived', 'More actions', 'Restore', 'Back');

    expect(getControl('Kundenportal, Remote')).toBeOnTheScreen();
  });

  it('deletes an unused project', async () => {
    const device = await launchApp(buildAppData());
    await openCustomer();

    await tapInOrder('Kundenportal', 'More actions', 'Delete', 'Delete');

    expect((await readStoredData(device)).projects).toEqual([]);
  });
});
