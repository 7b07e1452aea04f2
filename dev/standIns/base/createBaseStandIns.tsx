import { Asset } from 'expo-asset';
import { getAssetModule } from '../../../src/adapters/assets/getAssetModule';
import { createMapProvider } from '../../../src/adapters/maps/createMapProvider';
import { createStorage } from '../../../src/adapters/storage/createStorage';
import type { BasePorts } from '../../../src/ports/BasePorts';
import type { AppState } from '../../../src/ports/System';
import { createStandInProvider } from '../../../test/tileServer/createStandInProvider';
import { createTileServerControl } from '../../../test/tileServer/createTileServerControl';
import type { DevConfig } from '../../DevConfig';
import { isBridgeSuspended, killEngines } from '../../IframeEngineHost';
import { createObservable, createStoredObservable } from '../createObservable';
import { createDevicePorts } from './createDevicePorts';
import { createFileStoreStandIn } from './createFileStoreStandIn';
import { DevicePanel } from './DevicePanel';
import { AMPLE_FREE_BYTES, type DeviceState } from './DeviceState';
import { openBlobStore } from './openBlobStore';
import { openPersistentDatabase } from './openPersistentDatabase';

export async function createBaseStandIns({ tileServer, realMaps }: DevConfig) {
  const device: DeviceState = {
    appState: createObservable<AppState>('active'),
    isAirplaneMode: createStoredObservable('device.isAirplaneMode', false),
    freeBytes: createStoredObservable('device.freeBytes', AMPLE_FREE_BYTES),
    openedUrls: createObservable<readonly string[]>([]),
  };
  device.appState.subscribe((state) => isBridgeSuspended.set(state === 'background'));

  /** Resolves once the tile stand-in drops, or serves again, this app's requests. */
  async function setAirplaneMode(isOn: boolean): Promise<void> {
    const tiles = createTileServerControl(tileServer.url, tileServer.token);
    await tiles.setConditions(isOn ? { fault: { reply: 'disconnect' } } : {});
    device.isAirplaneMode.set(isOn);
  }
  if (device.isAirplaneMode.get()) await setAirplaneMode(true);

  const [sqlite, blobs] = await Promise.all([
    openPersistentDatabase(() => device.freeBytes.get() === 0),
    openBlobStore('flyover-files'),
  ]);
  const ports: BasePorts = {
    ...createDevicePorts(device, navigator.languages),
    storage: createStorage(sqlite),
    files: createFileStoreStandIn(blobs, device.freeBytes.get),
    mapProvider: realMaps ? createMapProvider(realMaps) : createStandInProvider(tileServer.url, tileServer),
    bundledAssets: {
      async readAsset(assetId) {
        const response = await fetch(Asset.fromModule(getAssetModule(assetId)).uri);
        return new Uint8Array(await response.arrayBuffer());
      },
    },
  };

  return {
    ports,
    device,
    controls: { ...device, setAirplaneMode, killEngines, storage: ports.storage, files: ports.files },
    Panel: () => <DevicePanel device={device} onAirplaneModeChange={setAirplaneMode} />,
  };
}
