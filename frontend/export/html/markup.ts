import { sumBy } from '@/domain/collections';

import { wrapText } from '../layout/textWrapping';

import { SIZES, TEXT_STYLES, type TextStyleName } from './stylesheet';

/** Markup with the height that it needs at most, in CSS pixels. */
export interface HtmlBlock {
  html: string;
  height: number;
}

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function getTextHeight(text: string, styleName: TextStyleName, width: number): number {
  const { fontSize, lineHeight } = TEXT_STYLES[styleName];
  // Outside the description cells, a line feed prints as a space.
  return wrapText(text.replace(/[\r\n]/g, ' '), width, fontSize).length * lineHeight;
}

export function renderText(text: string, styleName: TextStyleName, width: number): HtmlBlock {
  return {
    html: `<p class="${styleName}">${escapeHtml(text)}</p>`,
    height: getTextHeight(text, styleName, width),
  };
}

function joinHtml(blocks: HtmlBlock[]): string {
  return blocks.map((block) => block.html).join('');
}

/** Places `blocks` below each other. */
export function stackBlocks(blocks: HtmlBlock[]): HtmlBlock {
  return { html: `<div>${joinHtml(blocks)}</div>`, height: sumBy(blocks, ({ height }) => height) };
}

/** Adds the gap that separates `block` from the content above it. */
export function addGap(block: HtmlBlock): HtmlBlock {
  return { html: `<div class="block">${block.html}</div>`, height: SIZES.blockGap + block.height };
}

/** Places `blocks` side by side, in columns of equal width. */
export function alignBlocks(blocks: HtmlBlock[], className = 'columns'): HtmlBlock {
  return {
    html: `<div class="${className}">${joinHtml(blocks)}</div>`,
    height: Math.max(...blocks.map(({ height }) => height)),
  };
}

export function getColumnWidth(width: number, columnCount: number, gap = SIZES.columnGap): number {
  return (width - (columnCount - 1) * gap) / columnCount;
}
