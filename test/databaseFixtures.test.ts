import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { beforeEach, describe, expect, test } from 'vitest';
import { SCHEMA } from '../src/adapters/storage/schema';
import { INITIAL_ENTITLEMENT, listUnspentCredits } from '../src/core/entitlement/Entitlement';
import { createPurchasesFlow } from '../src/flows/purchases/createPurchasesFlow';
import { buildBasePorts } from './builders/buildBasePorts';
import { buildExportRecord } from './builders/buildExportRecord';
import { buildFlowContext } from './builders/buildFlowContext';
import { buildPurchasePorts, buildStoreState } from './builders/buildPurchasePorts';
import { buildWorkout } from './builders/buildWorkout';

const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures/databases');
const FILE_NAMES = readdirSync(FIXTURE_DIRECTORY);

/** The path of every field, such as `.analysis.totals.distanceM`. An array is represented by its first element. */
function listFieldPaths(value, prefix = '') {
  if (Array.isArray(value)) return listFieldPaths(value[0], `${prefix}[]`);
  if (typeof value !== 'object' || value === null || ArrayBuffer.isView(value)) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    `${prefix}.${key}`,
    ...listFieldPaths(child, `${prefix}.${key}`),
  ]);
}

function listMissingFields(stored, current) {
  const storedPaths = listFieldPaths(stored);
  return listFieldPaths(current).filter((fieldPath) => !storedPaths.includes(fieldPath));
}

test('the current schema version has a fixture', () => {
  expect(FILE_NAMES).toContain(`version${SCHEMA.version}.sqlite`);
});

describe.each(FILE_NAMES)('%s', (fileName) => {
  let ports, store, settings, purchases, library, editor;
  const findProjectId = (title) =>
    store.get(library.summariesAtom).find((summary) => summary.title === title).id;

  beforeEach(async () => {
    const base = await buildBasePorts({
      databaseBytes: readFileSync(path.join(FIXTURE_DIRECTORY, fileName)),
    });
    base.device.isAirplaneMode.set(true);
    ports = { ...base.ports, ...buildPurchasePorts(buildStoreState(base.device.isAirplaneMode)).ports };
    ({ store, settings, purchases, library, editor } = await buildFlowContext(ports, createPurchasesFlow));
  });

  test('keeps the settings', () => {
    expect(store.get(settings.settingsAtom)).toMatchObject({
      language: 'de',
      units: 'mi',
      privacyM: 400,
      privacySeed: 7,
    });
  });

  test('keeps the purchases', () => {
    const entitlement = store.get(purchases.entitlementAtom);
    expect(listMissingFields(entitlement, INITIAL_ENTITLEMENT)).toEqual([]);
    expect([entitlement.plan, listUnspentCredits(entitlement).length]).toEqual(['lifetime', 1]);
  });

  test('compiles the edited project with its choices', async () => {
    await editor.openProject(findProjectId('Triathlon'));
    expect(store.get(editor.storyboardAtom)).toMatchObject({
      timeline: {
        durationS: 45,
        cards: expect.arrayContaining([expect.objectContaining({ caption: 'Lap 2' })]),
      },
      overlay: {
        themeId: 'finisher',
        race: { bib: '1042' },
        decorations: [{ content: '完走 🏅' }],
        crew: [{}, { name: 'Friend' }],
      },
      soundtrack: { assetId: 'user:assets/song.m4a' },
    });
  });

  test('has every field that a new project and a new workout have', async () => {
    const stored = await library.loadProject(findProjectId('Run'));
    const current = await library.loadProject(
      (await library.addProject(buildWorkout(), { title: 'New' })).value,
    );
    expect(listMissingFields(stored, current)).toEqual([]);
  });

  test('has every field that a new export has', async () => {
    const stored = (await ports.storage.listExports()).find(({ id }) => id === 'done');
    expect(listMissingFields(stored, buildExportRecord())).toEqual([]);
  });
});
