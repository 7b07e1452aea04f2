import type { BasePorts } from './BasePorts';
import type { ExportPorts } from './ExportPorts';
import type { ImportPorts } from './ImportPorts';
import type { Photos } from './Photos';
import type { PurchasePorts } from './PurchasePorts';

/** The outside world, as an entry point hands it in. */
export interface Ports extends BasePorts, ImportPorts, ExportPorts, PurchasePorts {
  readonly photos: Photos;
}
