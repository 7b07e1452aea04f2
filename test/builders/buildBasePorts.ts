import { readFile } from 'node:fs/promises';
import path from 'node:path';
import initSqlJs from 'sql.js';
import { createDevicePorts } from '../../dev/standIns/base/createDevicePorts';
import { createFileStoreStandIn } from '../../dev/standIns/base/createFileStoreStandIn';
import { createSqlJsDatabase } from '../../dev/standIns/base/createSqlJsDatabase';
import { AMPLE_FREE_BYTES, type DeviceState } from '../../dev/standIns/base/DeviceState';
import { createObservable } from '../../dev/standIns/createObservable';
import { createStorage } from '../../src/adapters/storage/createStorage';
import { getAssetPath } from '../../src/core/basics/AssetId';
import type { BasePorts } from '../../src/ports/BasePorts';
import type { AppState } from '../../src/ports/System';
import { createStandInProvider } from '../tileServer/createStandInProvider';

/** The base stand-ins in memory, with the real storage adapter over `databaseBytes` or a new database. */
export async function buildBasePorts(options: { databaseBytes?: Uint8Array; languageTags?: string[] } = {}) {
  const device: DeviceState = {
    appState: createObservable<AppState>('active'),
    isAirplaneMode: createObservable(false),
    freeBytes: createObservable(AMPLE_FREE_BYTES),
    openedUrls: createObservable<readonly string[]>([]),
  };
  const database = new (await initSqlJs()).Database(options.databaseBytes);
  const ports: BasePorts = {
    ...createDevicePorts(device, options.languageTags ?? ['en-GB']),
    storage: createStorage(createSqlJsDatabase(database, () => device.freeBytes.get() === 0)),
    files: createFileStoreStandIn(new Map(), device.freeBytes.get),
    mapProvider: createStandInProvider('http://tiles.invalid'),
    bundledAssets: { readAsset: (assetId) => readFile(path.join(__dirname, '../..', getAssetPath(assetId))) },
  };
  return { ports, device, database };
}
