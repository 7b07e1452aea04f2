import { atom } from 'jotai';

export const EDITOR_TABS = ['camera', 'me', 'theme', 'decor', 'stats', 'music', 'route'] as const;
export type EditorTab = (typeof EDITOR_TABS)[number];

/** The tab that Advanced mode shows. */
export const activeTabAtom = atom<EditorTab>('camera');
