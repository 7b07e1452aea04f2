import type { BasePorts } from '../../../ports/BasePorts';
import { createBundledAssets } from '../../assets/createBundledAssets';
import { createStorage } from '../../storage/createStorage';
import { createFileStore } from './createFileStore';
import { createNetwork } from './createNetwork';
import { createSqlDatabase } from './createSqlDatabase';
import { createSystem } from './createSystem';

export function createBasePorts(configured: Pick<BasePorts, 'mapProvider' | 'monitor'>): BasePorts {
  return {
    ...configured,
    storage: createStorage(createSqlDatabase()),
    files: createFileStore(),
    network: createNetwork(),
    system: createSystem(),
    bundledAssets: createBundledAssets(),
  };
}
