import { readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { devDependencies } from '../../package.json';
import { REPOSITORY_ROOT } from '../../scripts/buildEnginePage';
import { runExpoCommand } from './support/runExpoCommand';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, '.cache/phone-bundles');
const EXPORT_TIMEOUT_MS = 900_000;
const HERMES_MAGIC = 'c61fbc03c103191f';
const MAX_BYTECODE_MB = 12;
const MAX_ASSETS_MB = 12;

const readOutput = (relativePath: string) => readFileSync(path.join(OUTPUT_DIRECTORY, relativePath));
const readJson = (relativePath: string) => JSON.parse(readOutput(relativePath).toString());
const getSizeMb = (relativePath: string) => statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size / 1e6;

beforeAll(
  () => runExpoCommand(['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], REPOSITORY_ROOT),
  EXPORT_TIMEOUT_MS,
);

afterAll(() => rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let bundle, assets, sources;
  beforeAll(() => {
    ({ bundle, assets } = readJson('metadata.json').fileMetadata[platform]);
    ({ sources } = readJson(`${bundle}.map`));
  });

  const isBundled = (packageName: string) =>
    sources.some((source) => source.includes(`/node_modules/${packageName}/`));

  test('is Hermes bytecode', () => {
    expect(readOutput(bundle).toString('hex', 0, 8)).toBe(HERMES_MAGIC);
  });

  test('holds nothing from dev/ or test/', () => {
    expect(sources).toContain('/src/ui/shell/App.tsx');
    expect(
      sources.filter((source) => /^\/(dev|test|bench|scripts)\/|^\/src\/.*\.test\./.test(source)),
    ).toEqual([]);
  });

  test('holds no development dependency', () => {
    expect(Object.keys(devDependencies).filter(isBundled)).toEqual([]);
  });

  test("holds the engine's libraries only inside the engine page", () => {
    expect(['three', 'mediabunny'].filter(isBundled)).toEqual([]);
  });

  test('stays within its size budget', () => {
    const assetsMb = assets.reduce((totalMb, asset) => totalMb + getSizeMb(asset.path), 0);
    console.log(
      `${platform}: ${getSizeMb(bundle).toFixed(1)} MB of bytecode, ${assetsMb.toFixed(1)} MB of assets`,
    );
    expect(getSizeMb(bundle)).toBeLessThan(MAX_BYTECODE_MB);
    expect(assetsMb).toBeLessThan(MAX_ASSETS_MB);
  });
});
