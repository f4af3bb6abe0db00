import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { globSync } from 'tinyglobby';

/** Rebuilds `folder` from nothing, unless it was built from exactly these sources. */
export async function whenStale(
  folder: string,
  sources: string[],
  build: (fingerprint: string) => Promise<void> | void,
): Promise<void> {
  const hash = createHash('sha256');
  for (const file of globSync([...sources, 'package-lock.json']).sort()) hash.update(file).update(readFileSync(file));
  const fingerprint = hash.digest('hex').slice(0, 16);

  const stamp = `${folder}/.fingerprint`;
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  await build(fingerprint);
  writeFileSync(stamp, fingerprint);
}
