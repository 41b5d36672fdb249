import type { Localizer } from '@/locales/localizer';

import type { PreviewDriver } from '../previewDriver';

export type Steps = (app: PreviewDriver & Localizer) => Promise<unknown>;

export interface Screenshot {
  /** The preview's query string. Without one, the app is a new installation. */
  query?: string;
  /** Leads from the launch to the state. */
  steps?: Steps;
  /** A window height that shows a long screen whole. */
  height?: number;
}

export const SAMPLE = 'scenario=sample';
export const RUNNING = 'scenario=running';
export const EDGE_CASES = 'scenario=edge-cases';
export const SAMPLE_CUSTOMER = 'Nordlicht Energie GmbH';
export const OTHER_SAMPLE_CUSTOMER = 'Kranich Logistik AG';

export function combineSteps(...sequence: Steps[]): Steps {
  return async (app) => {
    for (const steps of sequence) await steps(app);
  };
}

/** Taps the buttons that have these translations as their labels, in order. */
export function tapButtons(selectLabels: (t: Localizer['t']) => string[]): Steps {
  return async (app) => {
    for (const label of selectLabels(app.t)) await app.tap(label);
  };
}

export function openTab(
  name: 'Track' | 'Entries' | 'Timesheets' | 'Customers' | 'Settings',
): Steps {
  return (app) => app.openTab(app.t(`common.tabs.${name}`));
}
