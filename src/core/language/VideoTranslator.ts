import type { Translation } from './Catalogue';
import { createCatalogueTranslator, type CatalogueTranslator } from './CatalogueTranslator';
import type { Language } from './Language';
import { common as deCommon } from './de/common';
import { video as deVideo } from './de/video';
import { common as enCommon } from './en/common';
import { video as enVideo } from './en/video';
import { common as esCommon } from './es/common';
import { video as esVideo } from './es/video';
import { common as frCommon } from './fr/common';
import { video as frVideo } from './fr/video';
import { common as itCommon } from './it/common';
import { video as itVideo } from './it/video';
import { common as jaCommon } from './ja/common';
import { video as jaVideo } from './ja/video';
import { common as koCommon } from './ko/common';
import { video as koVideo } from './ko/video';
import { common as nlCommon } from './nl/common';
import { video as nlVideo } from './nl/video';
import { common as ptBrCommon } from './pt-BR/common';
import { video as ptBrVideo } from './pt-BR/video';
import { common as zhHansCommon } from './zh-Hans/common';
import { video as zhHansVideo } from './zh-Hans/video';

type VideoCatalogue = Translation<typeof enCommon & typeof enVideo>;

export type VideoMessageKey = keyof VideoCatalogue;

/** Knows only the words that a video can show, which keeps the screens' words out of the engine page. */
export type VideoTranslator = CatalogueTranslator<VideoMessageKey>;

const VIDEO_CATALOGUES: Readonly<Record<Language, VideoCatalogue>> = {
  de: { ...deCommon, ...deVideo },
  en: { ...enCommon, ...enVideo },
  es: { ...esCommon, ...esVideo },
  fr: { ...frCommon, ...frVideo },
  it: { ...itCommon, ...itVideo },
  ja: { ...jaCommon, ...jaVideo },
  ko: { ...koCommon, ...koVideo },
  nl: { ...nlCommon, ...nlVideo },
  'pt-BR': { ...ptBrCommon, ...ptBrVideo },
  'zh-Hans': { ...zhHansCommon, ...zhHansVideo },
};

export function createVideoTranslator(language: Language): VideoTranslator {
  return createCatalogueTranslator(language, VIDEO_CATALOGUES[language]);
}
