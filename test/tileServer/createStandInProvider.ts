import { createMapboxProvider } from '../../src/adapters/maps/createMapboxProvider';
import type { MapProvider } from '../../src/core/maps/MapProvider';

/** The stand-in accepts any token that starts with `pk.`, and keeps a request log and faults for each. */
export const STAND_IN_TOKEN = 'pk.stand-in';
export const MADE_UP_CREDIT = 'Made-up map, not real imagery';

/** The Mapbox provider, pointed at the stand-in at `url` and carrying the stand-in's credit. */
export function createStandInProvider(
  url: string,
  {
    token = STAND_IN_TOKEN,
    credit = MADE_UP_CREDIT,
  }: { readonly token?: string; readonly credit?: string } = {},
): MapProvider {
  const { imagery, terrain, attributions } = createMapboxProvider({ token, baseUrl: url });
  return {
    imagery: {
      satellite: { ...imagery.satellite, credit },
      satLabels: { ...imagery.satLabels, credit },
      standard: { ...imagery.standard, credit },
      dark: { ...imagery.dark, credit },
    },
    terrain,
    attributions,
  };
}
