import type { FilePicker } from './FilePicker';

export interface ImportPorts {
  readonly filePicker: FilePicker;
}
