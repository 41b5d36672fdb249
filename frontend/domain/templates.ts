import type { AppData } from '@/models/appData';
import { templateSchema, type HeaderFieldBinding, type Template } from '@/models/template';

import { updateCustomer } from './customers';

/** The first match wins, so specific labels come before general ones such as "Name". */
const BINDING_PATTERNS: [HeaderFieldBinding['source'], RegExp][] = [
  ['none', /unterschrift|signature|ansprechpartner|contact|leit(er|ung)|manager|genehmig|approv/],
  ['taxId', /steuer|\bust\b|\bust-?id|\btax\b|\bvat\b/],
  ['reference', /bestell|referenz|reference|auftrags-?(nummer|nr)|\border\b|\bpo\b/],
  // No stored value fits a number such as "Kundennummer" or "Projekt-Nr.".
  ['none', /nummer|nr\b|number|\bno\b|\bid\b/],
  [
    'freelancerName',
    /auftragnehmer|dienstleister|berater|mitarbeiter|freelancer|consultant|contractor/,
  ],
  ['customer', /kunde|auftraggeber|customer|client/],
  ['month', /monat|zeitraum|month|period/],
  ['projects', /proje[kc]t/],
  ['freelancerName', /\bname\b/],
];

/** Guesses from a header field's printed label which value belongs in it. */
export function suggestBindingSource(label: string): HeaderFieldBinding['source'] {
  const text = label.toLowerCase();
  return BINDING_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'none';
}

/** Reverts the customer to the standard layout. */
export function deleteTemplate(data: AppData, customerId: string): AppData {
  const templates = data.templates.filter((template) => template.customerId !== customerId);
  return updateCustomer({ ...data, templates }, customerId, { templateId: undefined });
}

/** A customer has one template, so this replaces an earlier one. */
export function saveTemplate(data: AppData, template: Template): AppData {
  const templates = [
    ...deleteTemplate(data, template.customerId).templates,
    templateSchema.parse(template),
  ];
  return updateCustomer({ ...data, templates }, template.customerId, { templateId: template.id });
}
