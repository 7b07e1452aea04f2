import type { en } from './en';

/** Forms by CLDR plural category, selected by the `count` parameter. */
export interface PluralMessage {
  readonly one?: string;
  readonly many?: string;
  readonly other: string;
}

export type MessageKey = keyof typeof en;

export type Catalogue = {
  readonly [Key in MessageKey]: (typeof en)[Key] extends string ? string : PluralMessage;
};
