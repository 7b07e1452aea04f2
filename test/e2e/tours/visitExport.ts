import { buildWorkout } from '../../builders/buildWorkout';
import type { Tour } from './Tour';

const RECORDING = { durationS: 600, intervalS: 5 };

export async function visitStoppedExport({ app, inspectScreen, pressControls }: Tour) {
  const lockedChoices = { themeId: 'cinema', fps: 60, lengthMode: 'fixed', fixedS: 300 };
  await app.openProject(buildWorkout(RECORDING), { title: 'Chur', res: 108, ...lockedChoices });
  await pressControls('editor.makeVideo');
  await inspectScreen('Make Video', 'export.estimate.size');
  await pressControls('export.setup.start');
  await inspectScreen('Paywall with locked items', 'paywall.startTrial');
  await pressControls('paywall.revert', 'export.setup.start');
  await inspectScreen('export progress', 'export.cancel');
  await pressControls('export.cancel');
  await inspectScreen('cancel export', 'export.cancel.keep');

  await app.restart();
  await inspectScreen('Library', 'library.status.failed');
  await pressControls('library.status.failed');
  await inspectScreen('failed export', 'export.failure.appClosed');
}

export async function visitFinishedExport({ app, inspectScreen, locateMessage, pressControls }: Tour) {
  const setAirplaneMode = (isOn) =>
    app.evaluate(({ standIns }, value) => standIns.device.setAirplaneMode(value), isOn);
  const tenFrames = { res: 108, fps: 1, lengthMode: 'fixed', fixedS: 10 };

  await setAirplaneMode(true);
  await app.openProject(buildWorkout(RECORDING), { title: 'Chur', music: { kind: 'none' }, ...tenFrames });
  await inspectScreen('offline preview', 'map.failure.offline');
  await setAirplaneMode(false);
  await pressControls('editor.makeVideo', 'export.setup.start');
  await inspectScreen('finished export', 'export.saved.video');

  await app.restart();
  await locateMessage('library.more', { title: 'Chur' }).click();
  await inspectScreen('project options', 'library.duplicate');
  await pressControls('library.delete');
  await inspectScreen('delete project', 'common.cancel');
}
