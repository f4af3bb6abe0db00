import { appendFileSync, cpSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { EngineBridge } from '@/services/engines/EngineBridge';

import { sample, SAMPLE_NAMES } from '../../fixtures/sampleJobs';

/** Lays out a folder as a phone has it: the engine's files as they ship, beside the user's. */
export async function phoneFolder(root: string) {
  mkdirSync(root, { recursive: true });
  cpSync('assets/engine', join(root, 'engine'), { recursive: true });
  for (const name of SAMPLE_NAMES) writeFileSync(join(root, name), await sample(name));

  const uri = (path) => pathToFileURL(join(root, path)).href;
  const read = (path) => readFileSync(join(root, path));
  const bytesOf = (part) =>
    'base64' in part ? Buffer.from(part.base64, 'base64') : read(part.path).subarray(part.start, part.end);
  const storage = {
    uri,
    remove: async (path) => rmSync(join(root, path), { force: true }),
    openWriter: async (path) => ({
      append: async (parts) => appendFileSync(join(root, path), Buffer.concat(parts.map(bytesOf))),
      close: async () => {},
    }),
  };
  const bridge = new EngineBridge({ storage, locateEngineAsset: async (name) => uri(`engine/${name}.engine`) });
  return { bridge, read, pageUrl: uri('engine/page.html') };
}
