import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { globSync } from 'tinyglobby';

import { shipsGzipped } from '@/engine/page/packing';

/** An entry of an `assets.json` under engine/, keyed by the name that tasks load it by. */
interface AssetEntry {
  /** A path under node_modules. */
  from: string;
  /** The first byte and the one past the last, where the asset is a part of that file. */
  range?: [number, number];
  sha256: string;
}

/** The WebAssembly, models and fonts that the engine ships, each checked against its pinned hash. */
export function readEngineAssets(): [name: string, bytes: Uint8Array][] {
  return globSync('engine/**/assets.json')
    .flatMap((list) => Object.entries<AssetEntry>(JSON.parse(readFileSync(list, 'utf8'))))
    .map(([name, { from, range = [], sha256 }]) => {
      const bytes = readFileSync(`node_modules/${from}`).subarray(...range);
      const actual = createHash('sha256').update(bytes).digest('hex');
      if (actual !== sha256) throw new Error(`${from} has SHA-256 ${actual}, not the pinned ${sha256}`);
      return [name, shipsGzipped(name) ? gzipSync(bytes, { level: 3 }) : bytes];
    });
}
