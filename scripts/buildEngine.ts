import { build, type BuildOptions } from 'esbuild';
import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { builtinModules } from 'node:module';
import { basename } from 'node:path';
import { globSync } from 'tinyglobby';

import { readEngineAssets } from './engineAssets';
import { whenStale } from './whenStale';

const OUT = 'assets/engine';

async function bundle(options: BuildOptions): Promise<string> {
  const { outputFiles } = await build({
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['safari16.4', 'chrome91'],
    // Emscripten's loaders mention Node's modules and `import.meta` in branches that a worker never takes.
    external: [...builtinModules, 'node:*'],
    logOverride: { 'empty-import-meta': 'silent' },
    ...options,
    write: false,
  });
  return outputFiles[0].text;
}

async function bundleWorker(entry: string): Promise<{ script: string; code: string; tasks: string[] }> {
  const { metafile } = await build({ entryPoints: [entry], format: 'esm', metafile: true, write: false });
  const contents = `import * as tasks from './${entry}'; import { serve } from './engine/worker/serve'; serve(tasks);`;
  return {
    script: `${basename(entry, '.ts')}.js`,
    code: await bundle({ stdin: { contents, resolveDir: '.' } }),
    tasks: Object.values(metafile.outputs)[0].exports.filter((name) => name !== 'warm'),
  };
}

/** The policy lets the page run its own script and read local files, and nothing else. */
function pageHtml(script: string): string {
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}' blob: 'wasm-unsafe-eval'`,
    'worker-src blob:',
    "connect-src 'self' file: blob: data:",
  ].join('; ');
  return `<!doctype html><html lang="en"><meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="${policy}"><title>Pocketfold engine</title><script>${script}</script></html>`;
}

/** Metro ships only files that are required by a literal path. */
function assetModule(fingerprint: string, names: string[]): string {
  return [
    `export const ENGINE_BUILD = '${fingerprint}';`,
    `export const ENGINE_PAGE: number = require('./page.html');`,
    'export const ENGINE_ASSETS: Record<string, number> = {',
    ...names.map((name) => `  '${name}': require('./${name}.engine'),`),
    '};\n',
  ].join('\n');
}

/** Android tells bundled files apart without their case and punctuation. */
function withoutRepeats<T>(entries: [string, T][]): Record<string, T> {
  const names = entries.map(([name]) => name.toLowerCase().replace(/\W/g, ''));
  const repeated = entries.find((_, index) => names.indexOf(names[index]) < index);
  if (repeated) throw new Error(`The engine has two things named ${repeated[0]}`);
  return Object.fromEntries(entries);
}

async function writeEngine(fingerprint: string): Promise<void> {
  const workers = await Promise.all(globSync('engine/**/*.worker.ts').sort().map(bundleWorker));
  const routes = withoutRepeats(
    workers.flatMap(({ script, tasks }) => tasks.map((task): [string, string] => [task, script])),
  );
  const files = withoutRepeats<string | Uint8Array>([
    ...workers.map(({ script, code }): [string, string] => [script, code]),
    ...readEngineAssets(),
  ]);
  const page = await bundle({
    entryPoints: ['engine/page/index.ts'],
    define: { SCRIPT_BY_TASK: JSON.stringify(routes) },
  });

  for (const [name, content] of Object.entries(files)) writeFileSync(`${OUT}/${name}.engine`, content);
  writeFileSync(`${OUT}/page.html`, pageHtml(page));
  writeFileSync(`${OUT}/index.ts`, assetModule(fingerprint, Object.keys(files).sort()));
}

export function buildEngine(): Promise<void> {
  return whenStale(OUT, ['{engine,utils,constants,scripts}/**'], writeEngine);
}
