import { buildGpx } from '../../builders/buildGpx';
import { buildPhoto } from '../../builders/buildPhoto';
import { buildDrumBeat } from '../../builders/buildSong';
import { buildSongFile } from '../../builders/buildSongFile';
import { buildLapPath } from '../../builders/buildWaypointPath';
import { buildWorkout } from '../../builders/buildWorkout';
import type { Tour } from './Tour';

const RECORDING = { durationS: 900, intervalS: 5, heartRateBpm: 150 };

export async function visitStyleTabs({ app, inspectScreen, locateMessage, pressControls }: Tour) {
  await app.openProject(buildWorkout(RECORDING), { title: 'Chur', themeId: 'finisher' });
  await inspectScreen('Simple editor', 'editor.destination.story');
  await locateMessage('editor.details.open', { title: 'Chur' }).click();
  await inspectScreen('title and sport', 'editor.details');
  await pressControls('common.close', 'editor.advanced');
  await inspectScreen('Camera tab', 'camera.highlights');
  await pressControls('editor.tab.theme');
  await inspectScreen('Theme tab', 'theme.race');
  await pressControls('editor.tab.stats');
  await inspectScreen('Stats tab', 'stats.shown');
}

export async function visitMeTab({ app, inspectScreen, pickFiles, pressControls }: Tour) {
  await app.openProject(buildWorkout(RECORDING), { title: 'Chur', mode: 'advanced' });
  await pressControls('editor.tab.me');
  await pickFiles('athlete.marker.photo', { 'me.jpg': await buildPhoto({}) });
  await inspectScreen('crop editor', 'athlete.crop.hint');
  await pressControls('common.done');
  await inspectScreen('Me tab', 'athlete.photo.change');
  await pressControls('athlete.marker.avatar3d', 'athlete.builder.open', 'athlete.builder.headwear');
  await inspectScreen('avatar headwear', 'athlete.headwear.hint');
  await pressControls('athlete.builder.face');
  await inspectScreen('avatar face', 'athlete.sunglasses');
  await pressControls('athlete.builder.clothes', 'kit.color.custom');
  await inspectScreen('custom colour', 'kit.color.code');
}

export async function visitMediaTabs({ app, inspectScreen, locateMessage, pickFiles, pressControls }: Tour) {
  await app.openProject(buildWorkout(RECORDING), { title: 'Chur', mode: 'advanced' });
  await pressControls('editor.tab.decor');
  await inspectScreen('empty Decor tab', 'decor.add.text');
  await pressControls('decor.add.text');
  await locateMessage('decor.text.label').fill('Hi');
  await inspectScreen('text decoration', 'decor.text.label');
  await pressControls('common.done', 'decor.add.emoji');
  await inspectScreen('emoji decoration', 'decor.emoji.label');
  await pressControls('common.done');
  await pickFiles('decor.add.photo', { 'view.jpg': await buildPhoto({}), 'notes.jpg': Uint8Array.of(0) });
  await inspectScreen('Decor tab', 'decor.import.unreadable', { count: 1 });
  await pressControls('decor.kind.photo');
  await inspectScreen('photo', 'decor.photo.caption');

  await pressControls('common.done', 'editor.tab.music');
  await inspectScreen('Music tab', 'music.own');
  await pickFiles('music.own', { 'Song.wav': await buildSongFile('wav', buildDrumBeat(100), 20) });
  await inspectScreen('own song', 'music.change');
}

export async function visitRouteTab({ app, inspectScreen, pickFiles, pressControls }: Tour) {
  const laps = { ...RECORDING, path: buildLapPath(3000), durationS: 2400 };
  await app.openProject(buildWorkout(laps), { title: 'Chur', mode: 'advanced' });
  await pressControls('editor.tab.route', 'route.legs.add');
  await inspectScreen('leg', 'route.leg.start');
  await pressControls('common.close', 'route.crew.addFromLibrary');
  await inspectScreen('crew from the Library', 'route.crew.library.empty');
  await pressControls('common.close');
  await pickFiles('route.crew.addFiles', {
    'Jo.gpx': buildGpx({ ...laps, speedMps: 2.5 }),
    'notes.gpx': Uint8Array.of(0),
  });
  await inspectScreen('Route tab', 'route.crew.follow');
  await pressControls('route.crew.byClock');
  await inspectScreen('crew member', 'route.crew.remove');
  await pressControls('common.close', 'editor.makeVideo');
  await inspectScreen('privacy choice', 'route.choice.showAll');
}
