import { getPrintableSignatures } from '@/domain/signatures';
import type { Timesheet } from '@/domain/timesheet';
import type { Localizer } from '@/locales/localizer';
import { SIGNATURE_VIEW_BOX, type Signature } from '@/models/signature';

import type { SheetContent, SummaryFigure } from '../sheetContent';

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

/** The signature line and the padding between it and its caption. */
const SIGNATURE_LINE_HEIGHT = 4;

function renderSummary(figures: SummaryFigure[], width: number, localizer: Localizer): HtmlBlock {
  const figureWidth = getColumnWidth(width, figures.length);
  return alignBlocks(
    figures.map(({ label, hundredths }) =>
      stackBlocks([
        renderText(label, 'label', figureWidth),
        renderText(localizer.formatHours(hundredths), 'value', figureWidth),
      ]),
    ),
  );
}

function renderDrawnSignature(
  signature: Signature,
  width: number,
  localizer: Localizer,
): HtmlBlock {
  const viewBox = `0 0 ${SIGNATURE_VIEW_BOX.width} ${SIGNATURE_VIEW_BOX.height}`;
  const drawing = `<svg viewBox="${viewBox}"><path d="${escapeHtml(signature.path)}"/></svg>`;
  const signer = stackBlocks(
    [signature.signerName, localizer.formatDate(signature.signedOn)].flatMap((text) =>
      text ? [renderText(text, 'cell', width - SIZES.signatureWidth)] : [],
    ),
  );
  return { html: signer.html + drawing, height: signer.height };
}

function renderSignatureField(
  caption: string,
  signature: Signature | undefined,
  width: number,
  localizer: Localizer,
): HtmlBlock {
  const content = signature ? renderDrawnSignature(signature, width, localizer) : stackBlocks([]);
  const captionBlock = renderText(caption, 'note', width);
  return {
    html: `<div class="signature"><div class="signature-field">${content.html}</div>${captionBlock.html}</div>`,
    height:
      Math.max(SIZES.signatureHeight, content.height) + SIGNATURE_LINE_HEIGHT + captionBlock.height,
  };
}

function renderSignatures(timesheet: Timesheet, width: number, localizer: Localizer): HtmlBlock {
  const { t } = localizer;
  const { freelancer, customer } = getPrintableSignatures(timesheet);
  const namedFreelancer = freelancer && {
    ...freelancer,
    signerName: freelancer.signerName ?? timesheet.freelancerName,
  };
  const fieldWidth = getColumnWidth(width, 2, SIZES.signatureGap);
  return alignBlocks(
    [
      renderSignatureField(t('sheet.freelancerSignature'), namedFreelancer, fieldWidth, localizer),
      renderSignatureField(t('sheet.customerSignature'), customer, fieldWidth, localizer),
    ],
    'columns signatures',
  );
}

/** Renders what follows the table: further totals, notes, the confirmation and the signatures. */
export function renderClosing(
  timesheet: Timesheet,
  { summary, notes }: SheetContent,
  width: number,
  localizer: Localizer,
): HtmlBlock {
  const blocks: HtmlBlock[] = [];
  if (summary.length > 0) blocks.push(renderSummary(summary, width, localizer));
  if (notes.length > 0)
    blocks.push(stackBlocks(notes.map((note) => renderText(note, 'note', width))));
  blocks.push(renderText(localizer.t('sheet.confirmation'), 'body', width));
  blocks.push(renderSignatures(timesheet, width, localizer));
  const { html, height } = stackBlocks(blocks.map(addGap));
  return { html: `<div class="closing">${html}</div>`, height };
}
