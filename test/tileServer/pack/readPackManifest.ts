import { readFile } from 'node:fs/promises';
import path from 'node:path';

/** The fields of `pack.json` that are used. A pack is a sparse XYZ pyramid with heights in Terrain-RGB. */
export interface PackManifest {
  readonly attribution: string;
  readonly tileSize: 256 | 512;
  /** `tiles` is a relative path with `{z}`, `{x}` and `{y}` placeholders. */
  readonly imagery: { readonly tiles: string };
  readonly terrain: { readonly tiles: string };
}

export async function readPackManifest(directory: string): Promise<PackManifest> {
  return JSON.parse(await readFile(path.join(directory, 'pack.json'), 'utf8')) as PackManifest;
}
