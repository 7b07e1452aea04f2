import { createWahooAccount } from '../../../src/adapters/sync/createWahooAccount';
import type { ImportPorts } from '../../../src/ports/ImportPorts';
import { sendWahooCommand, type WahooCondition } from '../../../test/wahooServer/WahooControl';
import { localTitleSource } from '../../titles/localTitleSource';
import { createStoredObservable } from '../createObservable';
import type { StandInContext } from '../StandInContext';
import { browserFilePicker } from './browserFiles';
import { createBrowserWahooEnvironment } from './createBrowserWahooEnvironment';
import { createHealthStoreStandIn, type HealthAnswer } from './createHealthStoreStandIn';
import { createSharedFilesStandIn, relaunchWithFiles, takeLaunchFiles } from './createSharedFilesStandIn';
import { ImportPanel, type ImportControls } from './ImportPanel';
import { listHealthEntries } from './listHealthEntries';

const CLIENT_ID_KEY = 'wahoo-client-id';

/** One client id for each install, which gives each browser test its own account on the shared server. */
function getWahooClientId(): string {
  const clientId = localStorage.getItem(CLIENT_ID_KEY) ?? crypto.randomUUID();
  localStorage.setItem(CLIENT_ID_KEY, clientId);
  return clientId;
}

export function createImportStandIns(context: StandInContext) {
  const clientId = getWahooClientId();
  const sharedFiles = createSharedFilesStandIn(takeLaunchFiles());
  const controls: ImportControls = {
    shareFiles: sharedFiles.shareFiles,
    relaunchWithFiles,
    healthAnswer: createStoredObservable<HealthAnswer>('health-answer', 'granted'),
    wahooCondition: createStoredObservable<WahooCondition>('wahoo-condition', 'normal'),
    sendWahooCommand: (command) => sendWahooCommand(context.config.wahooUrl, clientId, command),
  };
  controls.wahooCondition.subscribe((condition) => void controls.sendWahooCommand({ condition }));

  const ports: ImportPorts = {
    filePicker: browserFilePicker,
    sharedFiles: sharedFiles.port,
    healthStore: createHealthStoreStandIn(listHealthEntries(), controls.healthAnswer.get, () =>
      context.basePorts.system.openAppSettings(),
    ),
    syncAccount: createWahooAccount(createBrowserWahooEnvironment(context, clientId)),
    titleSource: localTitleSource,
  };
  return { ports, controls, Panel: () => <ImportPanel controls={controls} /> };
}
