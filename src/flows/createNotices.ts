import { atom, type Atom, type Store } from 'jotai/vanilla';
import type { MessageKey } from '../core/language/Catalogue';
import type { MessageParameters } from '../core/language/CatalogueTranslator';

/** A short message over the current screen. */
export interface Notice {
  readonly tone: 'info' | 'error';
  readonly messageKey: MessageKey;
  /** A second line that says what to do next. */
  readonly hintKey?: MessageKey;
  readonly parameters?: MessageParameters;
}

export interface Notices {
  readonly noticeAtom: Atom<Notice | null>;
  /** Replaces the notice that is showing. */
  readonly showNotice: (notice: Notice) => void;
  readonly dismissNotice: () => void;
}

export const STORAGE_FULL_NOTICE: Notice = {
  tone: 'error',
  messageKey: 'storage.full',
  hintKey: 'storage.full.hint',
};

export function createNotices(store: Store): Notices {
  const noticeAtom = atom<Notice | null>(null);
  return {
    noticeAtom,
    // The copy makes a repeated notice a new value, which restarts its timeout.
    showNotice: (notice) => store.set(noticeAtom, { ...notice }),
    dismissNotice: () => store.set(noticeAtom, null),
  };
}
