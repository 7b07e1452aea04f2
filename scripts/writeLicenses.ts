import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { PackageLicense } from '../src/flows/settings/PackageLicense';
import { REPOSITORY_ROOT } from './buildEnginePage';

interface Manifest {
  readonly name: string;
  readonly license?: string | { readonly type: string };
  readonly dependencies?: Readonly<Record<string, string>>;
}

// JSON under another extension, so that Metro ships it as an asset and not inside the JavaScript bundle.
const OUTPUT_PATH = path.join(REPOSITORY_ROOT, 'src/generated/licenses.txt');
const SOUNDFONT_NAME = 'MuseScore General SoundFont';
const FFMPEG_DIRECTORY = path.join(REPOSITORY_ROOT, 'node_modules/@mediabunny/aac-encoder/licenses/ffmpeg');
const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice|copying)/i;
/** Dependencies of Expo and React Native that run only at build time. */
const BUILD_TOOL_PATTERN =
  /metro|^babel-|^@babel\/(?!runtime)|^@types\/|\/cli$|^@expo\/(config|fingerprint|prebuild|image-utils|plist|local-build)|codegen|cli-plugin|autolinking|bundler-plugin|hermes-compiler|devtools/;

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')) as Manifest;
}

function findPackageDirectory(name: string, fromDirectory: string): string {
  const directory = path.join(fromDirectory, 'node_modules', name);
  if (existsSync(directory) || fromDirectory === REPOSITORY_ROOT) return directory;
  return findPackageDirectory(name, path.dirname(fromDirectory));
}

/** Licence files are wrapped at about 80 columns, which is wider than a phone. List items keep their lines. */
function unwrapParagraphs(text: string): string {
  const lines = text.trim().split('\n');
  return lines
    .map((line) => line.trim())
    .join('\n')
    .replace(/(?<=[^\n=-])\n(?=["(]?\p{Letter})/gu, ' ');
}

function readLicenseFiles(directory: string): string {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
    .map((entry) => unwrapParagraphs(readFileSync(path.join(directory, entry.name), 'utf8')))
    .join('\n\n');
}

function collectLicenses(parentDirectory: string, licensesByName: Map<string, PackageLicense>): void {
  for (const name of Object.keys(readManifest(parentDirectory).dependencies ?? {})) {
    if (licensesByName.has(name) || BUILD_TOOL_PATTERN.test(name)) continue;
    const directory = findPackageDirectory(name, parentDirectory);
    const { license: declared = '' } = readManifest(directory);
    const license = typeof declared === 'string' ? declared : declared.type;
    licensesByName.set(name, { name, license, text: readLicenseFiles(directory) || license });
    collectLicenses(directory, licensesByName);
  }
}

/** FFmpeg is compiled into the AAC encoder, whose manifest declares only the licence of the wrapper. */
function readFfmpegLicense(): PackageLicense {
  return { name: 'FFmpeg', license: 'LGPL-2.1-or-later', text: readLicenseFiles(FFMPEG_DIRECTORY) };
}

/** Writes the licences of the app's dependencies, direct and indirect, for the credits screen. */
export function writeLicenses(): void {
  const licensesByName = new Map<string, PackageLicense>();
  collectLicenses(REPOSITORY_ROOT, licensesByName);
  const soundfontText = readLicenseFiles(path.join(REPOSITORY_ROOT, 'assets/music'));
  licensesByName.set(SOUNDFONT_NAME, { name: SOUNDFONT_NAME, license: 'MIT', text: soundfontText });
  const licenses = [...licensesByName.values()].sort((first, second) =>
    first.name.localeCompare(second.name, 'en'),
  );
  const json = JSON.stringify([readFfmpegLicense(), ...licenses]);
  // An unchanged file is left alone, because another Metro process may be reading it.
  if (existsSync(OUTPUT_PATH) && readFileSync(OUTPUT_PATH, 'utf8') === json) return;
  mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
  writeFileSync(OUTPUT_PATH, json);
}
