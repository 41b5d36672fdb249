import * as german from '@/locales/de';
import * as english from '@/locales/en';
import { formatDuration, formatElapsed } from '@/locales/formatter';
import { getLocalizer } from '@/locales/localizer';
import { selectLanguage } from '@/locales/translation';

function flattenTexts(tree: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value] as [string, string]]
      : flattenTexts(value, `${prefix}${name}.`),
  );
}

function listPlaceholders(tree: object) {
  return Object.fromEntries(
    flattenTexts(tree).map(([key, text]) => [key, text.match(/{{\w+}}/g)?.sort() ?? []]),
  );
}

describe('translations', () => {
  it('have the same keys in both languages', () => {
    expect(Object.keys(listPlaceholders(english)).sort()).toEqual(
      Object.keys(listPlaceholders(german)).sort(),
    );
  });

  it('use the same placeholders in both languages', () => {
    expect(listPlaceholders(english)).toEqual(listPlaceholders(german));
  });

  it('insert user text literally', () => {
    const name = '<b>{{name}} & $t(common.save)';

    expect(getLocalizer('en').t('customers.restored', { name })).toBe(`“${name}” restored`);
  });

  it.each([
    ['de', 'de'],
    ['en', 'en'],
    ['fr', 'en'],
    [null, 'en'],
  ])('give the device language %s the app language %s', (languageCode, expectedLanguage) => {
    expect(selectLanguage(languageCode)).toBe(expectedLanguage);
  });
});

describe('formats', () => {
  it.each([
    ['de', 5, '0,05'],
    ['de', 123450, '1.234,50'],
    ['en', 123450, '1,234.50'],
  ] as const)('in %s show %i hundredths as %s', (language, hundredths, expectedText) => {
    expect(getLocalizer(language).formatHours(hundredths)).toBe(expectedText);
  });

  it('do not wrap a duration at 24 hours', () => {
    expect(formatDuration(1530)).toBe('25:30');
  });

  it('do not wrap the elapsed time at 24 hours', () => {
    expect(formatElapsed(30 * 3600 + 65)).toBe('30:01:05');
  });
});
