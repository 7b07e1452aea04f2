import type { MapProvider } from '../core/maps/MapProvider';
import type { BundledAssets } from './BundledAssets';
import type { FileStore } from './FileStore';
import type { Monitor } from './Monitor';

// SKELETON: storage, network and system (clock, random ids, locale, app state, settings link) are still to come.
/** The ports that every flow may use. */
export interface BasePorts {
  readonly files: FileStore;
  readonly bundledAssets: BundledAssets;
  readonly mapProvider: MapProvider;
  readonly monitor: Monitor;
}
