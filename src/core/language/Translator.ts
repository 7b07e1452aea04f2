import { de, en, es, fr, it, ja, ko, nl, pt, zh } from 'make-plural/cardinals';
import type { MessageKey, PluralMessage } from './Catalogue';
import { CATALOGUES } from './catalogues';
import { formatNumber } from './formatNumber';
import type { Language } from './Language';

export type MessageParameters = Readonly<Record<string, string | number>>;

export interface Translator {
  /** Fills each `{name}` from `parameters`. Numbers are formatted as integers; strings are inserted verbatim. */
  (key: MessageKey, parameters?: MessageParameters): string;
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

export function createTranslator(language: Language): Translator {
  const translate = (key: MessageKey, parameters: MessageParameters = {}) => {
    const message: string | PluralMessage = CATALOGUES[language][key];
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
