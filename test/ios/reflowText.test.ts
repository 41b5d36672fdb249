import { reflowText } from '@dev/scripts/licenses/reflowText';

it.each([
  ['joins wrapped lines', '  Permission is\r\n  granted.\n', 'Permission is granted.'],
  ['keeps paragraphs', 'One\n\n\nTwo', 'One\n\nTwo'],
  ['keeps list items', '* One\n  item\n* Two', '* One item\n* Two'],
  [
    'keeps copyright lines',
    'Copyright 2015 A\nCopyright 2020 B',
    'Copyright 2015 A\nCopyright 2020 B',
  ],
  ['keeps an uppercase heading', 'PREAMBLE\nThe goals', 'PREAMBLE\nThe goals'],
  ['separates a Markdown heading', '# Fonts\nAll fonts', 'Fonts\n\nAll fonts'],
  ['removes horizontal rules', 'Title\n-----\nText', 'Title\n\nText'],
])('%s', (_name, text, expectedText) => {
  expect(reflowText(text)).toBe(expectedText);
});
