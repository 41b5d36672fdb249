import { deleteTemplate, saveTemplate, suggestBindingSource } from '@/domain/templates';
import { buildAppData, buildTemplate, createTestId, CUSTOMER_ID } from '@test/support/builders';

import { buildMarchSheet } from './support';

const data = saveTemplate(buildAppData(), buildTemplate());

it("applies a saved template to the customer's sheets", () => {
  expect(buildMarchSheet(data).template).toEqual(buildTemplate());
});

it("replaces the customer's earlier template", () => {
  const template = buildTemplate({ id: createTestId(9) });
  expect(saveTemplate(data, template).templates).toEqual([template]);
});

it('rejects a template without columns', () => {
  expect(() => saveTemplate(data, buildTemplate({ columns: [] }))).toThrow(/columns/);
});

it('reverts to the standard layout on deletion', () => {
  expect(deleteTemplate(data, CUSTOMER_ID)).toEqual(buildAppData());
});

describe.each([
  [
    'freelancerName',
    ['Name', 'Auftragnehmer', 'Berater', 'Dienstleister', 'Name des Mitarbeiters'],
  ],
  ['customer', ['Kunde', 'Auftraggeber', 'Name des Kunden', 'Client']],
  ['month', ['Monat', 'Zeitraum', 'Leistungszeitraum:', 'Period']],
  ['projects', ['Projekt', 'Projektname', 'Project name']],
  ['reference', ['Bestellnummer', 'Auftrags-Nr.', 'PO number']],
  ['taxId', ['Steuernummer', 'USt-IdNr.', 'VAT ID']],
  ['none', ['Kundennummer', 'Projektleiter', 'Unterschrift Kunde', 'Cust. No', 'Kostenstelle']],
])('the binding %s', (expectedSource, labels) => {
  it.each(labels)('is suggested for %s', (label) => {
    expect(suggestBindingSource(label)).toBe(expectedSource);
  });
});
