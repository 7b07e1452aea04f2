import type { Catalogue } from './Catalogue';
import { en } from './en';
import type { Language } from './Language';

export const CATALOGUES: Readonly<Record<Language, Catalogue>> = {
  en,
  ko: en,
  ja: en,
  'zh-Hans': en,
  es: en,
  'pt-BR': en,
  fr: en,
  de: en,
  it: en,
  nl: en,
};
