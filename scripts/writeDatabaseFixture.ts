import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { SCHEMA } from '../src/adapters/storage/schema';
import type { Entitlement } from '../src/core/entitlement/Entitlement';
import { addCrewMember } from '../src/core/project/crewEdits';
import { setDestination } from '../src/core/project/lengthEdits';
import type { Project } from '../src/core/project/Project';
import { buildBasePorts } from '../test/builders/buildBasePorts';
import { buildExportRecord } from '../test/builders/buildExportRecord';
import { buildFlowContext } from '../test/builders/buildFlowContext';
import { buildTriathlonOptions } from '../test/builders/buildTriathlonOptions';
import { buildWorkout } from '../test/builders/buildWorkout';
import { REPOSITORY_ROOT } from './buildEnginePage';

const OUTPUT_PATH = path.join(REPOSITORY_ROOT, `test/fixtures/databases/version${SCHEMA.version}.sqlite`);

/** A value for each list and optional part of a project. */
const CHOICES: Partial<Project> = {
  themeId: 'finisher',
  bib: '1042',
  finishTimeS: 3921,
  marker: 'photo',
  badgeAssetId: 'user:assets/badge.jpg',
  trim: { startS: 60, endS: 3800 },
  decorations: [
    {
      id: 'text',
      type: 'text',
      content: '完走 🏅',
      startS: 5,
      durationS: 3,
      style: 'bold',
      sizeU: 8,
      x: 0.5,
      y: 0.3,
    },
  ],
  photos: [
    { id: 'photo', assetId: 'user:assets/photo.jpg', aspectRatio: 1.5, caption: 'Lap 2', workoutS: 2000 },
  ],
  music: {
    kind: 'own',
    assetId: 'user:assets/song.m4a',
    name: 'Song',
    startS: 0,
    analysis: { durationS: 4, tempoBpm: 60, beatsS: [0, 1, 2, 3], levelsLufs: [-14, -14, -14, -14] },
  },
};

const ENTITLEMENT: Entitlement = {
  plan: 'lifetime',
  trialEndMs: null,
  hdCredits: [
    { id: 'free', exportId: 'done' },
    { id: 'transaction', exportId: null },
  ],
};

/** Writes the database that test/databaseFixtures.test.ts expects every later version to open. */
async function writeDatabaseFixture(): Promise<void> {
  const { ports, database } = await buildBasePorts();
  const { settings, library } = await buildFlowContext(ports);
  await settings.updateSettings({ language: 'de', units: 'mi', privacyM: 400, privacySeed: 7 });
  await ports.storage.writeRecord('entitlement', ENTITLEMENT);

  const run = buildWorkout({ durationS: 1800, intervalS: 10, stops: [{ startS: 600, durationS: 200 }] });
  const triathlon = buildWorkout({ ...buildTriathlonOptions(), intervalS: 10 });
  const addFriend = addCrewMember({ id: 'friend', workoutId: run.id, name: 'Friend' });
  await library.addProject(run, { title: 'Run' });
  const added = await library.addProject(triathlon, {
    title: 'Triathlon',
    edit: (project) => addFriend(setDestination('reels')({ ...project, ...CHOICES })),
  });
  if (!added.ok) throw new Error(`addProject failed with ${added.failure.kind}`);
  const projectId = added.value;
  await ports.storage.writeExport(buildExportRecord({ id: 'done', projectId }));
  await ports.storage.writeExport(
    buildExportRecord({ id: 'failed', projectId, state: 'failed', failureKind: 'offline' }),
  );

  await mkdir(path.dirname(OUTPUT_PATH), { recursive: true });
  // `wx` refuses to replace the fixture of a version that users may already have.
  await writeFile(OUTPUT_PATH, database.export(), { flag: 'wx' });
}

void writeDatabaseFixture();
