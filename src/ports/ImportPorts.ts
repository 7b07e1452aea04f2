import type { FilePicker } from './FilePicker';
import type { HealthStore } from './HealthStore';
import type { SharedFiles } from './SharedFiles';
import type { SyncAccount } from './SyncAccount';
import type { TitleSource } from './TitleSource';

export interface ImportPorts {
  readonly filePicker: FilePicker;
  readonly sharedFiles: SharedFiles;
  readonly healthStore: HealthStore;
  readonly syncAccount: SyncAccount;
  /** Without one, a project is titled by its sport and date. */
  readonly titleSource?: TitleSource;
}
