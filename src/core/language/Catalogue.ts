import type { en } from './en';

/** Forms by CLDR plural category, selected by the `count` parameter. */
export interface PluralMessage {
  readonly one?: string;
  readonly many?: string;
  readonly other: string;
}

export type MessageKey = keyof typeof en;

/** The keys of `Source`, each with a string or with plural forms as in `Source`. */
export type Translation<Source> = {
  readonly [Key in keyof Source]: Source[Key] extends string ? string : PluralMessage;
};

export type Catalogue = Translation<typeof en>;
