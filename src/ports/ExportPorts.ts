import type { BackgroundService } from './BackgroundService';
import type { Gallery } from './Gallery';
import type { KeepAwake } from './KeepAwake';
import type { Notifications } from './Notifications';
import type { Sharing } from './Sharing';

export interface ExportPorts {
  readonly gallery: Gallery;
  readonly sharing: Sharing;
  readonly notifications: Notifications;
  readonly backgroundService: BackgroundService;
  readonly keepAwake: KeepAwake;
}
