import { buildFit } from '../../builders/buildFit';
import { buildGpx } from '../../builders/buildGpx';
import type { Tour } from './Tour';

export async function visitImport({ app, inspectScreen, pickFiles, pressControls }: Tour) {
  const setHealthAnswer = (answer) =>
    app.evaluate(({ standIns }, value) => standIns.importing.healthAnswer.set(value), answer);

  await inspectScreen('empty Library', 'library.empty');
  await pressControls('library.import');
  await inspectScreen('import sources', 'import.source.file');

  await setHealthAnswer('healthDenied');
  await pressControls('import.source.health');
  await inspectScreen('health access denied', 'import.failure.healthDenied');
  await setHealthAnswer('empty');
  await pressControls('common.back', 'import.source.watch');
  await inspectScreen('no watch workouts', 'import.list.empty');
  await setHealthAnswer('granted');
  await pressControls('common.back', 'import.source.health');
  await inspectScreen('health workouts', 'import.list.more');
  await pressControls('common.back', 'import.source.sync');
  await inspectScreen('account sign-in', 'import.sync.intro');

  await pressControls('common.back');
  await pickFiles('import.source.file', {
    'run.gpx': buildGpx({ durationS: 600, intervalS: 5 }),
    'photo.jpg': Uint8Array.of(0xff, 0xd8),
    'ride.fit': buildFit({ sport: 'ride' }).subarray(0, 20_000),
  });
  await inspectScreen('import outcomes', 'import.summary', { imported: 2, total: 3 });
}
