import type { Atom, Store } from 'jotai/vanilla';
import type { Ports } from '../ports/Ports';
import type { Notices } from './createNotices';
import type { EditorFlow } from './editor/createEditorFlow';
import type { Engines } from './engineClient/createEngines';
import type { LibraryFlow } from './library/createLibraryFlow';
import type { PurchasesFlow } from './purchases/PurchasesFlow';
import type { SettingsFlow } from './settings/createSettingsFlow';

/** What a flow is built from. A flow takes a `Pick` of it, so that its tests build only what it uses. */
export interface FlowContext {
  readonly ports: Ports;
  readonly store: Store;
  readonly engines: Engines;
  readonly isOnlineAtom: Atom<boolean>;
  readonly notices: Notices;
  readonly settings: SettingsFlow;
  readonly purchases: PurchasesFlow;
  readonly library: LibraryFlow;
  readonly editor: EditorFlow;
}
