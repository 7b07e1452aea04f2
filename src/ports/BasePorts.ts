import type { MapProvider } from '../core/maps/MapProvider';
import type { BundledAssets } from './BundledAssets';
import type { FileStore } from './FileStore';
import type { Monitor } from './Monitor';
import type { Network } from './Network';
import type { Storage } from './Storage';
import type { System } from './System';

/** The ports that every flow may use. */
export interface BasePorts {
  readonly storage: Storage;
  readonly files: FileStore;
  readonly network: Network;
  readonly system: System;
  readonly bundledAssets: BundledAssets;
  readonly mapProvider: MapProvider;
  readonly monitor: Monitor;
}
