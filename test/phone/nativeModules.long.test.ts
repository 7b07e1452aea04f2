import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { dependencies } from '../../package.json';
import { REPOSITORY_ROOT } from '../../scripts/buildEnginePage';
import { listLinkedPackages } from './support/autolinking';

const PACKAGES_DIRECTORY = path.join(REPOSITORY_ROOT, 'node_modules');

describe.each(['ios', 'android'] as const)('%s', (platform) => {
  const linkedPackages = listLinkedPackages(platform);

  test("WatermelonDB's native code, which does not compile, is not linked", () => {
    expect(linkedPackages.filter((name) => name.startsWith('@nozbe/'))).toEqual([]);
  });

  test(`every dependency with an ${platform} directory is linked`, () => {
    const unlinkedPackages = Object.keys(dependencies).filter(
      (name) =>
        readdirSync(path.join(PACKAGES_DIRECTORY, name)).includes(platform) && !linkedPackages.includes(name),
    );
    expect(unlinkedPackages).toEqual([]);
  });

  test("codegen accepts the libraries' native specs", () => {
    const outputDirectory = mkdtempSync(path.join(tmpdir(), 'flyover-codegen-'));
    onTestFinished(() => rmSync(outputDirectory, { recursive: true }));
    const scriptPath = path.join(PACKAGES_DIRECTORY, 'react-native/scripts/generate-codegen-artifacts.js');
    execFileSync(
      process.execPath,
      [scriptPath, '-p', REPOSITORY_ROOT, '-t', platform, '-o', outputDirectory],
      {
        stdio: 'pipe',
      },
    );
    expect(readdirSync(outputDirectory, { recursive: true })).toContainEqual(
      expect.stringContaining('RNCWebViewSpec'),
    );
  });
});
