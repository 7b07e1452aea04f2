export const LANGUAGES = ['en', 'ko', 'ja', 'zh-Hans', 'es', 'pt-BR', 'fr', 'de', 'it', 'nl'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language's name for itself. */
export const LANGUAGE_NAMES: Readonly<Record<Language, string>> = {
  en: 'English',
  ko: '한국어',
  ja: '日本語',
  'zh-Hans': '简体中文',
  es: 'Español',
  'pt-BR': 'Português (Brasil)',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  nl: 'Nederlands',
};

/** The first supported language among the user's BCP 47 `localeTags`, matched by primary subtag; else English. */
export function matchLanguage(localeTags: readonly string[]): Language {
  const getPrimarySubtag = (tag: string) => tag.toLowerCase().split('-')[0];
  const matches = localeTags.flatMap((tag) =>
    LANGUAGES.filter((language) => getPrimarySubtag(language) === getPrimarySubtag(tag)),
  );
  return matches[0] ?? 'en';
}
