const HORIZONTAL_RULE_PATTERN = /^[-=*_]{3,}$/;
const MARKDOWN_HEADING_PATTERN = /^#+ (.*)/;
/** A list item or a copyright line. */
const ITEM_START_PATTERN = /^([-*] |\d+[.)] |\([a-z]\) |Copyright (\([cC]\)|©|\d))/;
const UPPERCASE_HEADING_PATTERN = /^[A-Z][A-Z &]{0,30}$/;

function reflowParagraph(paragraph: string): string {
  const [firstLine = '', ...otherLines] = paragraph.split('\n');
  const hasHeading = UPPERCASE_HEADING_PATTERN.test(firstLine);
  const continuations = otherLines.map((line, index) => {
    const isLineBreakKept = ITEM_START_PATTERN.test(line) || (hasHeading && index === 0);
    return (isLineBreakKept ? '\n' : ' ') + line;
  });
  return firstLine + continuations.join('');
}

/** Removes hard line wraps, indentation and rules. Every word stays. */
export function reflowText(text: string): string {
  return text
    .split('\n')
    .map((line) => line.trim().replace(/\s+/g, ' ').replace(MARKDOWN_HEADING_PATTERN, '$1\n'))
    .map((line) => (HORIZONTAL_RULE_PATTERN.test(line) ? '' : line))
    .join('\n')
    .trim()
    .split(/\n{2,}/)
    .map(reflowParagraph)
    .join('\n\n');
}
