import type { ExportPorts } from '../../../ports/ExportPorts';
import { createBackgroundService } from './createBackgroundService';
import { createGallery } from './createGallery';
import { createKeepAwake } from './createKeepAwake';
import { createNotifications } from './createNotifications';
import { createSharing } from './createSharing';

export function createExportPorts(): ExportPorts {
  return {
    gallery: createGallery(),
    sharing: createSharing(),
    notifications: createNotifications(),
    backgroundService: createBackgroundService(),
    keepAwake: createKeepAwake(),
  };
}
