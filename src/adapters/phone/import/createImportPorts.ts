import { Platform } from 'react-native';
import type { ImportPorts } from '../../../ports/ImportPorts';
import { createWahooAccount } from '../../sync/createWahooAccount';
import { createFilePicker } from './createFilePicker';
import { createHealthConnectStore } from './createHealthConnectStore';
import { createHealthKitStore } from './createHealthKitStore';
import { createPhoneWahooEnvironment, type WahooSettings } from './createPhoneWahooEnvironment';
import { createSharedFiles } from './createSharedFiles';

export function createImportPorts(wahooSettings: WahooSettings): ImportPorts {
  return {
    filePicker: createFilePicker(),
    sharedFiles: createSharedFiles(),
    healthStore: Platform.OS === 'ios' ? createHealthKitStore() : createHealthConnectStore(),
    syncAccount: createWahooAccount(createPhoneWahooEnvironment(wahooSettings)),
  };
}
