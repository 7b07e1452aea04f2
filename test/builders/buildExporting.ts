import {
  createExportStandInPorts,
  createExportStandInState,
} from '../../dev/standIns/export/createExportStandInPorts';
import type { MapProvider } from '../../src/core/maps/MapProvider';
import type { Project } from '../../src/core/project/Project';
import type { Workout } from '../../src/core/workout/Workout';
import { createExportFlow, type ExportRecord } from '../../src/flows/export/createExportFlow';
import { isSavingToGallery, isUnfinished } from '../../src/flows/export/transitionExport';
import { createPurchasesFlow } from '../../src/flows/purchases/createPurchasesFlow';
import { buildBasePorts } from './buildBasePorts';
import { buildFlowContext } from './buildFlowContext';
import { buildPurchasePorts } from './buildPurchasePorts';
import { buildWorkout } from './buildWorkout';

/** Stand-in ports for the export flow. Errors that are reported to the monitor collect in `reportedErrors`. */
export async function buildExportDevice(mapProvider?: MapProvider) {
  const { ports: basePorts, device } = await buildBasePorts();
  const purchases = buildPurchasePorts();
  const standIns = createExportStandInState();
  const reportedErrors: unknown[] = [];
  const ports = {
    ...basePorts,
    ...purchases.ports,
    ...createExportStandInPorts(standIns, device),
    mapProvider: mapProvider ?? basePorts.mapProvider,
    monitor: { ...basePorts.monitor, reportError: (_operation, error) => void reportedErrors.push(error) },
  };
  return { ...device, ...standIns, billing: purchases.controls, ports, reportedErrors };
}

/** Launches the app's flows on `device`. A second call is a relaunch. The caller attaches the background engine. */
export async function buildExporting(device: Awaited<ReturnType<typeof buildExportDevice>>) {
  const context = await buildFlowContext(device.ports, createPurchasesFlow);
  const { store, library, editor } = context;
  const exporting = createExportFlow(context);
  await exporting.start();

  const getRecord = (exportId: string) => store.get(exporting.exportsAtom).find(({ id }) => id === exportId);

  async function waitForRecord(exportId: string, matches: (record: ExportRecord) => boolean) {
    while (!matches(getRecord(exportId))) {
      await new Promise((resolve) => {
        const unsubscribe = store.sub(exporting.exportsAtom, () => resolve(unsubscribe()));
      });
    }
    return getRecord(exportId);
  }

  return {
    ...context,
    exporting,
    getRecord,
    waitForRecord,
    /** Waits for a final state, and for the copy to the gallery. */
    waitForResult: (exportId: string) =>
      waitForRecord(exportId, (record) => !isUnfinished(record) && !isSavingToGallery(record)),
    async openProject(choices: Partial<Project> = {}, workout: Workout = buildWorkout({ intervalS: 10 })) {
      const edit = (project: Project) => ({ ...project, ...choices });
      const { value: projectId } = await library.addProject(workout, { title: 'Morning run', edit });
      await editor.openProject(projectId);
      return projectId;
    },
  };
}
