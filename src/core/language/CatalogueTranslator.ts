import { de, en, es, fr, it, ja, ko, nl, pt, zh } from 'make-plural/cardinals';
import type { PluralMessage } from './Catalogue';
import { formatNumber } from './formatNumber';
import type { Language } from './Language';

export type MessageParameters = Readonly<Record<string, string | number>>;

export interface CatalogueTranslator<Key> {
  /** Fills each `{name}` from `parameters`. Numbers are formatted as integers; strings are inserted verbatim. */
  (key: Key, parameters?: MessageParameters): string;
  readonly language: Language;
}

const PLURAL_RULES: Readonly<Record<Language, (count: number) => keyof PluralMessage>> = {
  en,
  ko,
  ja,
  'zh-Hans': zh,
  es,
  'pt-BR': pt,
  fr,
  de,
  it,
  nl,
};

export function createCatalogueTranslator<Key extends string>(
  language: Language,
  catalogue: Readonly<Record<Key, string | PluralMessage>>,
): CatalogueTranslator<Key> {
  const translate = (key: Key, parameters: MessageParameters = {}) => {
    const message: string | PluralMessage = catalogue[key];
    const template =
      typeof message === 'string'
        ? message
        : (message[PLURAL_RULES[language](Number(parameters.count))] ?? message.other);
    return template.replace(/\{(\w+)\}/g, (_placeholder, name: string) => {
      const value = parameters[name];
      if (value === undefined) throw new Error(`message "${key}" requires parameter "${name}"`);
      return typeof value === 'number' ? formatNumber(value, language) : value;
    });
  };
  return Object.assign(translate, { language });
}
