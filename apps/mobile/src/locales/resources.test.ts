import { NATIVE_LANGUAGES } from '@mynah/shared';
import { flattenObject } from 'es-toolkit';
import { RESOURCES } from './resources';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|many|other)$/;

const flattenTexts = (language) => flattenObject(RESOURCES[language].translation);
const listPlaceholders = (text) => [...new Set(text.match(/\{\{.+?\}\}/g))].sort();

const englishTexts = flattenTexts('en');

describe.each(NATIVE_LANGUAGES)('%s', (language) => {
  const texts = flattenTexts(language);

  it("has each English key, in the language's plural forms", () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = Object.keys(englishTexts).flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`)),
    );

    // i18next accepts an optional form for zero in any language.
    const keys = Object.keys(texts).filter((key) => !key.endsWith('_zero'));

    expect(new Set(keys)).toEqual(new Set(expectedKeys));
  });

  it('has the English placeholders in each text', () => {
    const mismatchedKeys = Object.keys(texts).filter((key) => {
      const englishText = englishTexts[key] ?? englishTexts[key.replace(PLURAL_SUFFIX_PATTERN, '_other')];
      return listPlaceholders(texts[key]).join() !== listPlaceholders(englishText).join();
    });

    expect(mismatchedKeys).toEqual([]);
  });
});
