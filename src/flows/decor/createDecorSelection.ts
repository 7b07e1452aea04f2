import { atom } from 'jotai/vanilla';
import { getMidpointS } from '../../core/basics/intervals';
import type { Decoration } from '../../core/overlay/Decoration';
import type { FlowContext } from '../FlowContext';
import { createDecorationItem, listDecorItems, type DecorItem } from './listDecorItems';

interface Selection {
  readonly itemId: string;
  readonly isSheetOpen: boolean;
  /** The sheet's text while it is blank, and therefore not in the project. */
  readonly draft: Decoration | null;
}

/** An item is animating in or out for about this long at each end of its clip. */
const TRANSITION_S = 0.5;

export type DecorSelection = ReturnType<typeof createDecorSelection>;

/** The open project's items, which of them is selected, and whether its sheet is open. */
export function createDecorSelection({
  store,
  purchases,
  editor,
}: Pick<FlowContext, 'store' | 'purchases' | 'editor'>) {
  const { preview } = editor;
  const selectionAtom = atom<Selection | null>(null);
  const itemsAtom = atom((get): readonly DecorItem[] => {
    const loaded = get(editor.loadedProjectAtom);
    const storyboard = get(editor.storyboardAtom);
    return loaded && storyboard ? listDecorItems(loaded, storyboard, get(purchases.tierAtom)) : [];
  });
  const selectedItemAtom = atom((get): DecorItem | null => {
    const selection = get(selectionAtom);
    if (!selection) return null;
    const item = get(itemsAtom).find(({ id }) => id === selection.itemId);
    return item ?? (selection.draft && createDecorationItem(selection.draft, false));
  });
  const sheetItemAtom = atom((get) => (get(selectionAtom)?.isSheetOpen ? get(selectedItemAtom) : null));

  /** Pauses the preview on the selected item. A playhead at which it shows fully is left alone. */
  function revealSelectedItem(): void {
    const clip = store.get(selectedItemAtom)?.clip;
    if (!clip) return;
    const videoS = store.get(preview.timeAtom);
    preview.pause();
    if (videoS < clip.startS + TRANSITION_S || videoS > clip.endS - TRANSITION_S)
      preview.seek(getMidpointS(clip));
  }

  /** An open sheet follows the selection. */
  function selectItem(itemId: string): void {
    if (store.get(selectionAtom)?.itemId === itemId) return;
    store.set(selectionAtom, { itemId, isSheetOpen: store.get(sheetItemAtom) !== null, draft: null });
  }

  function openSheet(itemId: string): void {
    store.set(selectionAtom, { itemId, isSheetOpen: true, draft: null });
    revealSelectedItem();
  }

  function updateSelection(changes: Partial<Selection>): void {
    store.set(selectionAtom, (selection) => selection && { ...selection, ...changes });
  }

  return {
    itemsAtom,
    selectedItemAtom,
    /** The item whose sheet is open. */
    sheetItemAtom,
    selectItem,
    revealSelectedItem,
    openSheet,
    closeSheet: () => updateSelection({ isSheetOpen: false, draft: null }),
    setDraft: (draft: Decoration | null) => updateSelection({ draft }),
    clearSelection: () => store.set(selectionAtom, null),
  };
}
