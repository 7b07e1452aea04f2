import type { MapProvider } from '../../core/maps/MapProvider';
import { createMapboxProvider } from './createMapboxProvider';
import { createOpenDataProvider } from './createOpenDataProvider';

/** The values of `EXPO_PUBLIC_MAP_PROVIDER` and `EXPO_PUBLIC_MAPBOX_TOKEN`. */
export interface MapSettings {
  readonly provider: string | undefined;
  readonly mapboxToken: string | undefined;
}

export function createMapProvider({ provider, mapboxToken }: MapSettings): MapProvider {
  if (!provider || provider === 'mapbox') return createMapboxProvider({ token: mapboxToken });
  if (provider === 'open') return createOpenDataProvider();
  throw new Error(`EXPO_PUBLIC_MAP_PROVIDER is "${provider}"; expected "mapbox" or "open"`);
}
