import type { Ports } from '../../src/ports/Ports';
import type { DevConfig } from '../DevConfig';
import { createBaseStandIns } from './base/createBaseStandIns';
import { createExportStandIns } from './export/createExportStandIns';
import { createImportStandIns } from './import/createImportStandIns';
import { createPhotoStandIns } from './photos/createPhotoStandIns';
import { createPurchaseStandIns } from './purchases/createPurchaseStandIns';
import type { StandInContext } from './StandInContext';

/** What browser tests drive, as `window.standIns`. */
export type StandInControls = Awaited<ReturnType<typeof createStandIns>>['controls'];

/** Each area supplies its `ports`, the `controls` that tests use, and its `Panel`. */
export async function createStandIns(config: DevConfig) {
  const base = await createBaseStandIns(config);
  const context: StandInContext = { config, device: base.device, basePorts: base.ports };
  const importing = createImportStandIns(context);
  const exporting = createExportStandIns(context);
  const purchases = createPurchaseStandIns(context);
  const photos = createPhotoStandIns();
  const ports: Ports = {
    ...base.ports,
    ...importing.ports,
    ...exporting.ports,
    ...purchases.ports,
    ...photos.ports,
  };
  return {
    ports,
    controls: {
      device: base.controls,
      importing: importing.controls,
      exporting: exporting.controls,
      purchases: purchases.controls,
      photos: photos.controls,
    },
    panels: [base, importing, exporting, purchases, photos].map(({ Panel }) => Panel),
  };
}
