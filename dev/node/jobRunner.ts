import type { Page } from '@playwright/test';
import { mkdirSync } from 'node:fs';
import { basename, resolve } from 'node:path';

import type { PageJob, PageJobResult } from '../JobsPage';
import type { BuildServer } from './browserBuild';

export type FileJob = Omit<PageJob, 'sources'> & { inputs: string[] };
export type FileJobResult = Omit<PageJobResult, 'files'> & { outputs: string[] };
export type RunJob = (job: FileJob, outputFolder: string) => Promise<FileJobResult>;

/** Opens the app's job runner in `page`, and returns the way to run a job on files of this computer. */
export async function openJobRunner(page: Page, server: BuildServer): Promise<RunJob> {
  await page.goto(`${server.url}/?jobs`);
  await page.waitForFunction('window.jobs');

  return async ({ inputs, ...job }, outputFolder) => {
    const sources = inputs.map((file) => ({ name: basename(file), uri: server.expose(file) }));
    const { files, ...result } = await page.evaluate((asked) => window.jobs.run(asked), { ...job, sources });

    mkdirSync(outputFolder, { recursive: true });
    const outputs = files.map(({ name }) => resolve(outputFolder, name));
    await page.evaluate(
      async ([made, urls]) => {
        const { device, library } = window.jobs.services;
        for (const [index, { path }] of made.entries()) {
          await fetch(urls[index], { method: 'PUT', body: await (await fetch(device.storage.uri(path))).blob() });
        }
        await library.remove(made);
      },
      [files, outputs.map(server.expose)] as const,
    );
    return { ...result, outputs };
  };
}
