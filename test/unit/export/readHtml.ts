import type { Language } from '@contracts/templateExtraction';

import type { Timesheet } from '@/domain/timesheet';
import { renderTimesheetHtml } from '@/export/timesheetHtml';
import { getLocalizer } from '@/locales/localizer';

export function renderDocument(timesheet: Timesheet, language: Language = 'de') {
  return renderTimesheetHtml(timesheet, getLocalizer(language), {
    regular: '',
    bold: '',
    extraBold: '',
  });
}

/** Returns the visible text of `html`, with one space between elements. */
export function readText(html: string): string {
  return html
    .replace(/<head>.*<\/head>/s, '')
    .replace(/(\s*<[^>]*>\s*)+/g, ' ')
    .replace(/&#(\d+);/g, (_, code: string) => String.fromCharCode(Number(code)))
    .trim();
}

/** Returns the cell texts of the table rows that have the class `className`. */
export function readRows(html: string, className: string): string[][] {
  return [...html.matchAll(/<tr class="([^"]*)">(.*?)<\/tr>/gs)]
    .filter(([, classNames]) => classNames!.split(' ').includes(className))
    .map(([, , cells]) => cells!.match(/<td.*?<\/td>/gs)!.map(readText));
}
