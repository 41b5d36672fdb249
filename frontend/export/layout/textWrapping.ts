/**
 * Estimates text widths without a layout engine. The estimate errs on the wide side, so a printed
 * text needs at most as many lines as `wrapText` returns.
 */

/** The widest glyph of each group in Nunito Regular and Bold, in em. */
const WIDTH_GROUPS: [number, string][] = [
  [0.28, " \t\n!'’,.:;·ijI"],
  [0.33, 'l|/\\'],
  [0.39, '[](){}`Jftr'],
  [0.5, 'cçsz-?*"„“”_–'],
  [0.56, 'aäàáeéèkvxyFL'],
  [0.6, '0123456789bdghnñoöpquüEZ#$+<=>^~€'],
  [0.71, 'BCKPRSTVXYß'],
  [0.78, 'AÄDGHNOÖQUÜ&…'],
  [0.88, 'mwM'],
  [1.11, 'W%@—'],
];
/** Covers emoji and the scripts that a fallback font draws. */
const DEFAULT_WIDTH = 1.4;

const characterWidths = new Map(
  WIDTH_GROUPS.flatMap(([width, characters]) =>
    [...characters].map((character) => [character, width] as const),
  ),
);

/** Returns the width in the unit of `fontSize`. */
export function measureText(text: string, fontSize: number): number {
  let width = 0;
  for (const character of text) width += characterWidths.get(character) ?? DEFAULT_WIDTH;
  return width * fontSize;
}

/**
 * Breaks `text` at line feeds, after spaces, and within a word that is wider than `width`.
 * Joining the lines gives `text` again. An empty text is one line.
 */
export function wrapText(text: string, width: number, fontSize: number): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;

  function endLine() {
    lines.push(line);
    line = '';
    lineWidth = 0;
  }

  function appendText(part: string, partWidth: number) {
    line += part;
    lineWidth += partWidth;
  }

  for (const token of text.match(/\n| +|[^\n ]+/g) ?? []) {
    const tokenWidth = measureText(token, fontSize);
    const isWord = token !== '\n' && !token.startsWith(' ');
    if (isWord && line !== '' && lineWidth + tokenWidth > width) endLine();

    if (isWord && tokenWidth > width) {
      for (const character of token) {
        const characterWidth = measureText(character, fontSize);
        if (line !== '' && lineWidth + characterWidth > width) endLine();
        appendText(character, characterWidth);
      }
    } else {
      appendText(token, tokenWidth);
    }
    if (token === '\n') endLine();
  }
  if (line !== '' || lines.length === 0) endLine();
  return lines;
}
