import { updateCustomer, updateProject } from '@/domain/customers';
import { deleteEntry, saveEntry } from '@/domain/entryChanges';
import { updateSettings } from '@/domain/settings';
import { computeContentHash, getPrintableSignatures } from '@/domain/signatures';
import { removeSignature, signSheet, type Signer } from '@/domain/signing';
import { resetSheets, setSheetStatus } from '@/domain/status';
import { saveTemplate } from '@/domain/templates';
import type { AppData } from '@/models/appData';
import {
  buildAppData,
  buildCustomer,
  buildEntry,
  buildOtherCustomerEntry,
  buildSettings,
  buildTemplate,
  buildTwoCustomerData,
  CUSTOMER_ID,
  PROJECT_ID,
  TEMPLATE_ID,
} from '@test/support/builders';

import { buildMarchSheet, MARCH_KEY, NOW } from './support';

const PATH = 'M1 1L20 20';
const entry = buildEntry({ description: 'API' });
const unsignedData = buildTwoCustomerData({ timeEntries: [entry] });

function addSignature(data: AppData, signer: Signer, shownData = data): AppData {
  return signSheet(
    data,
    buildMarchSheet(shownData),
    { signer, path: PATH, signerName: 'Jo Berg' },
    NOW,
  );
}

function getSignatures(data: AppData) {
  return getPrintableSignatures(buildMarchSheet(data));
}

const freelancerSignedData = addSignature(unsignedData, 'freelancer');
const fullySignedData = addSignature(freelancerSignedData, 'customer');

describe('signing', () => {
  it('prints the path, the name and the date', () => {
    expect(getSignatures(freelancerSignedData).freelancer).toMatchObject({
      path: PATH,
      signerName: 'Jo Berg',
      signedOn: '2026-04-01',
    });
  });

  it('leaves the status for the freelancer', () => {
    expect(buildMarchSheet(freelancerSignedData).sheet.status).toBe('recorded');
  });

  it('moves the status to signed for the customer', () => {
    expect(buildMarchSheet(fullySignedData).sheet.status).toBe('signed');
  });

  it('never moves a submitted sheet backwards', () => {
    const data = addSignature(
      setSheetStatus(unsignedData, MARCH_KEY, 'submitted', NOW),
      'customer',
    );
    expect(buildMarchSheet(data).sheet.status).toBe('submitted');
  });

  it('keeps a signature that was stored after the sheet was shown', () => {
    expect(
      getSignatures(addSignature(freelancerSignedData, 'customer', unsignedData)).freelancer?.path,
    ).toBe(PATH);
  });

  it('does not cover content that the signer has not seen', () => {
    const changedData = saveEntry(unsignedData, { ...entry, end: '18:00' });
    expect(getSignatures(addSignature(changedData, 'customer', unsignedData))).toEqual({
      hasOutdatedSignature: true,
    });
  });

  it("drops the other signer's outdated signature", () => {
    const data = addSignature(updateSettings(freelancerSignedData, { taxId: 'DE1' }), 'customer');
    expect(buildMarchSheet(data).sheet.freelancerSignature).toBeUndefined();
  });

  it('removes one signature and keeps the other', () => {
    expect(getSignatures(removeSignature(fullySignedData, MARCH_KEY, 'freelancer'))).toMatchObject({
      freelancer: undefined,
      customer: { path: PATH },
    });
  });

  it('is undone by a reset', () => {
    expect(getSignatures(resetSheets(fullySignedData, [MARCH_KEY]))).toEqual({
      hasOutdatedSignature: false,
    });
  });
});

type NamedUpdate = [string, (data: AppData) => AppData];

describe.each<NamedUpdate>([
  ['an added entry', (data) => saveEntry(data, buildEntry({ date: '2026-03-11' }))],
  ['a deleted entry', (data) => deleteEntry(data, entry.id)],
  ['another date', (data) => saveEntry(data, { ...entry, date: '2026-03-11' })],
  ['shifted times', (data) => saveEntry(data, { ...entry, start: '10:00', end: '18:00' })],
  ['another break', (data) => saveEntry(data, { ...entry, breakMinutes: 1 })],
  ['another mode', (data) => saveEntry(data, { ...entry, mode: 'onsite' })],
  ['another description', (data) => saveEntry(data, { ...entry, description: 'UI' })],
  ['another freelancer name', (data) => updateSettings(data, { freelancerName: 'M. Muster' })],
  ['another tax ID', (data) => updateSettings(data, { taxId: 'DE1' })],
  ['another customer name', (data) => updateCustomer(data, CUSTOMER_ID, { name: 'Südlicht' })],
  ['another reference', (data) => updateCustomer(data, CUSTOMER_ID, { reference: 'PO 1' })],
  ['another project name', (data) => updateProject(data, PROJECT_ID, { name: 'Shop' })],
  ['a new template', (data) => saveTemplate(data, buildTemplate())],
])('after %s', (_name, update) => {
  it('a recorded sheet reports its signature as outdated', () => {
    expect(getSignatures(update(freelancerSignedData))).toEqual({ hasOutdatedSignature: true });
  });

  it('a signed sheet prints neither signature', () => {
    const { freelancer, customer } = getSignatures(update(fullySignedData));
    expect([freelancer, customer]).toEqual([undefined, undefined]);
  });
});

describe('the content hash', () => {
  it.each([{ roundingMinutes: 15 }, { hoursPerPersonDay: 8 }] as const)(
    'changes with the terms %j',
    (terms) => {
      expect(getSignatures(updateCustomer(freelancerSignedData, CUSTOMER_ID, terms))).toEqual({
        hasOutdatedSignature: true,
      });
    },
  );

  it.each<NamedUpdate>([
    ['submitting', (data) => setSheetStatus(data, MARCH_KEY, 'submitted', NOW)],
    [
      'new terms on a signed sheet',
      (data) => updateCustomer(data, CUSTOMER_ID, { roundingMinutes: 30 }),
    ],
    ['archiving', (data) => updateCustomer(data, CUSTOMER_ID, { archived: true })],
    ["another customer's entry", (data) => saveEntry(data, buildOtherCustomerEntry())],
    ['a JSON round trip', (data) => JSON.parse(JSON.stringify(data))],
  ])('is unaffected by %s', (_name, update) => {
    expect(getSignatures(update(fullySignedData))).toMatchObject({
      freelancer: { path: PATH },
      customer: { path: PATH },
    });
  });

  // Stored signatures hold these values. A different result invalidates them on every device.
  it('is pinned for a sheet without optional fields', () => {
    expect(computeContentHash(buildMarchSheet(unsignedData))).toBe(
      'c5e6ad21b565591b19aa67ea54de0b3e200f7842348e4073b16ed508a5ce5b7c',
    );
  });

  it('is pinned for a sheet with every field', () => {
    const data = buildAppData({
      settings: buildSettings({ taxId: 'DE123456789' }),
      customers: [
        buildCustomer({
          reference: 'PO 4711',
          templateId: TEMPLATE_ID,
          roundingMinutes: 15,
          roundingMode: 'up',
          hoursPerPersonDay: 8,
        }),
      ],
      templates: [
        buildTemplate({
          headerFields: ['Ort'],
          headerFieldBindings: [{ source: 'text', text: 'Köln' }],
        }),
      ],
      timeEntries: [
        buildEntry({ end: '12:00', description: 'API' }),
        buildEntry({ start: '13:00', breakMinutes: 20, mode: 'onsite' }),
      ],
    });
    expect(computeContentHash(buildMarchSheet(data))).toBe(
      '865c657e49c9b40bb8ff629c38f544e88c790c3ac32fb1765493cde8b75dbee5',
    );
  });
});
