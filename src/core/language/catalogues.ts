import type { Catalogue } from './Catalogue';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';
import { ja } from './ja';
import { ko } from './ko';
import type { Language } from './Language';
import { nl } from './nl';
import { ptBr } from './pt-BR';
import { zhHans } from './zh-Hans';

export const CATALOGUES: Readonly<Record<Language, Catalogue>> = {
  en,
  ko,
  ja,
  'zh-Hans': zhHans,
  es,
  'pt-BR': ptBr,
  fr,
  de,
  it,
  nl,
};
