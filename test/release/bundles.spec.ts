import { expect, test } from '@playwright/test';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { globSync } from 'tinyglobby';

import { runExpo } from '@/dev/node/expo';

for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle compiles, holds the engine and no stand-in, and its assets fit in 90 MB`, () => {
    test.setTimeout(900_000);
    const out = test.info().outputPath();
    // Hermes' compiler is built for x64 alone on Linux.
    const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
    runExpo('.', ['export', '--platform', platform, '--output-dir', out, '--source-maps', ...bytecode]);

    const { bundle, assets } = JSON.parse(readFileSync(join(out, 'metadata.json'), 'utf8')).fileMetadata[platform];
    const { sources } = JSON.parse(readFileSync(join(out, `${bundle}.map`), 'utf8'));
    expect(sources).toContain('/device/storage.ts');
    expect(
      sources.filter((source) => /^\/(dev|test|scripts|engine)\/|libheif|idb-keyval|pdf-lib/.test(source)),
    ).toEqual([]);

    expect(assets.filter(({ ext }) => ext === 'engine')).toHaveLength(globSync('assets/engine/*.engine').length);
    const bytes = assets.reduce((total, { path }) => total + statSync(join(out, path)).size, 0);
    console.log(`${platform} assets: ${(bytes / 1e6).toFixed(1)} MB`);
    expect(bytes).toBeLessThanOrEqual(90e6);
  });
}
