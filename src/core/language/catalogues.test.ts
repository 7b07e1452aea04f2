import { describe, expect, test } from 'vitest';
import { CATALOGUES } from './catalogues';
import { LANGUAGES } from './Language';
import { createTranslator } from './Translator';

/** Messages that tell the user to look for a label, with the key of that label. */
const LABEL_REFERENCES = {
  'export.blocked.editor.hint': 'editor.makeVideo',
  'route.choice.tooShort': 'editor.tab.route',
  'decor.import.parked.hint': 'decor.list.parked',
  'camera.heading.labelsHint': 'camera.heading.auto',
  'athlete.headwear.hint': 'athlete.headwear.auto',
};

/** One entry for each plural form. A message without plural forms counts as `other`. */
function listForms(language) {
  return Object.entries(CATALOGUES[language]).flatMap(([key, message]) =>
    Object.entries(typeof message === 'string' ? { other: message } : message).map(([category, text]) => ({
      key,
      category,
      text,
    })),
  );
}

const listPlaceholders = (text) => [...new Set(text.match(/\{.*?\}/g))].sort();
const getEnglishText = (key) => CATALOGUES.en[key].other ?? CATALOGUES.en[key];

describe.each(LANGUAGES)('the %s catalogue', (language) => {
  const catalogue = CATALOGUES[language];

  test('has the keys of English', () => {
    expect(Object.keys(catalogue).sort()).toEqual(Object.keys(CATALOGUES.en).sort());
  });

  test('has the placeholders of English, though a singular may omit the count', () => {
    for (const { key, category, text } of listForms(language)) {
      const placeholders = listPlaceholders(category === 'one' ? `${text}{count}` : text);
      expect(placeholders, `${key} (${category})`).toEqual(listPlaceholders(getEnglishText(key)));
    }
  });

  test('has singular forms exactly if the language has them', () => {
    const hasSingular = new Intl.PluralRules(language).select(1) === 'one';
    const pluralEntries = Object.entries(catalogue).filter(([, message]) => typeof message !== 'string');
    for (const [key, forms] of pluralEntries) expect('one' in forms, key).toBe(hasSingular);
  });

  test('refers to a label by the text of that label', () => {
    for (const [key, labelKey] of Object.entries(LABEL_REFERENCES)) {
      expect(catalogue[key]).toContain(catalogue[labelKey]);
    }
  });
});

test.each(LANGUAGES.filter((language) => language !== 'en'))(
  '%s leaves no sentence in English',
  (language) => {
    const sentences = listForms(language).filter(({ text }) => text.endsWith('.'));
    expect(sentences.filter(({ key, text }) => text === getEnglishText(key))).toEqual([]);
  },
);

test('French has no breaking space inside its punctuation', () => {
  expect(listForms('fr').filter(({ text }) => / [:;?!%»]|« /.test(text))).toEqual([]);
});

test.each([
  ['de', 1, '1 Video'],
  ['de', 0, '0 Videos'],
  ['fr', 0, '0 vidéo'],
  ['es', 1_000_000, '1.000.000 vídeos'],
  ['ja', 1, '動画1本'],
])('%s with a count of %d reads %s', (language, count, expected) => {
  expect(createTranslator(language)('common.videoCount', { count })).toBe(expected);
});
