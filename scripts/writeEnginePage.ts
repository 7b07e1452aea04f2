import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buildEnginePage, REPOSITORY_ROOT } from './buildEnginePage';
import { writeLicenses } from './writeLicenses';

const OUTPUT_PATH = path.join(REPOSITORY_ROOT, 'src/generated/enginePage.json');

async function writeEnginePage(): Promise<void> {
  await mkdir(path.dirname(OUTPUT_PATH), { recursive: true });
  await writeFile(OUTPUT_PATH, JSON.stringify({ html: await buildEnginePage() }));
}

writeLicenses();
void writeEnginePage();
