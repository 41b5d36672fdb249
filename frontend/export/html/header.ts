import clsx from 'clsx';

import type { Timesheet } from '@/domain/timesheet';
import type { Localizer } from '@/locales/localizer';

import type { SheetHeaderField } from '../sheetContent';

import {
  addGap,
  alignBlocks,
  escapeHtml,
  getColumnWidth,
  renderText,
  stackBlocks,
  type HtmlBlock,
} from './markup';
import { SIZES } from './stylesheet';

const FIELDS_PER_ROW = 3;

function renderField(field: SheetHeaderField | undefined, width: number): HtmlBlock {
  if (!field) return stackBlocks([]);
  return stackBlocks([
    renderText(field.label, 'label', width),
    renderText(field.value.trim(), 'value', width),
    ...(field.detail ? [renderText(field.detail, 'body', width)] : []),
  ]);
}

function renderFieldGrid(fields: SheetHeaderField[], width: number): HtmlBlock {
  const fieldWidth = getColumnWidth(width, FIELDS_PER_ROW);
  const rows: HtmlBlock[] = [];
  for (let firstIndex = 0; firstIndex < fields.length; firstIndex += FIELDS_PER_ROW) {
    const cells = Array.from({ length: FIELDS_PER_ROW }, (_, offset) =>
      renderField(fields[firstIndex + offset], fieldWidth),
    );
    rows.push(addGap(alignBlocks(cells)));
  }
  return stackBlocks(rows);
}

/** Renders the title and the header fields of the first page. */
export function renderHeader(
  timesheet: Timesheet,
  fields: SheetHeaderField[],
  width: number,
  localizer: Localizer,
): HtmlBlock {
  const grid = renderFieldGrid(fields, width);
  // A template's labels keep their letter case.
  const className = clsx({ standard: !timesheet.template?.headerFields.length });
  const title = `<h1>${escapeHtml(localizer.t('sheet.title'))}</h1>`;
  const month = `<h2>${escapeHtml(localizer.formatMonth(timesheet.month))}</h2>`;
  return {
    html: `<header class="${className}"><div class="title">${title}${month}</div>${grid.html}</header>`,
    height: SIZES.titleHeight + grid.height + SIZES.blockGap,
  };
}
