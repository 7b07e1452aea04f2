import type { MessageKey } from './Catalogue';
import { CATALOGUES } from './catalogues';
import { createCatalogueTranslator, type CatalogueTranslator } from './CatalogueTranslator';
import type { Language } from './Language';

export type Translator = CatalogueTranslator<MessageKey>;

export function createTranslator(language: Language): Translator {
  return createCatalogueTranslator(language, CATALOGUES[language]);
}
