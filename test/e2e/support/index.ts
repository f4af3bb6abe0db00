import { test as base, expect } from '@playwright/test';
import { writeFileSync } from 'node:fs';

import { serveBrowserApp, type BuildServer } from '@/dev/node/browserBuild';
import { openJobRunner, type FileJob, type FileJobResult } from '@/dev/node/jobRunner';

import { AppDriver } from './AppDriver';

interface Fixtures {
  /** The app at Home, freshly installed. */
  app: AppDriver;
  /** The job runner without the screens. A test uses this or `app`. */
  runJob(job: FileJob): Promise<FileJobResult>;
  /** Writes an input file for this test, and returns its path. */
  file(name: string, content: Uint8Array | string): string;
  staysLocalAndUnbroken: void;
}

export const test = base.extend<Fixtures, { server: BuildServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await serveBrowserApp();
      await provide(server);
      server.close();
    },
    { scope: 'worker' },
  ],

  staysLocalAndUnbroken: [
    async ({ context, server }, provide) => {
      const faults: string[] = [];
      await context.route(
        (url) => /^(http|ws)/.test(url.protocol) && url.origin !== server.url,
        (route) => {
          faults.push(`Request to ${route.request().url()}`);
          return route.abort();
        },
      );
      context.on('weberror', (error) => faults.push(`Uncaught ${error.error().stack}`));
      await provide();
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],

  app: async ({ page, server }, provide) => {
    await page.goto(server.url);
    await expect(page.getByRole('heading', { name: 'Pocketfold' })).toBeVisible();
    await provide(new AppDriver(page));
  },

  runJob: async ({ page, server }, provide, info) => {
    const run = await openJobRunner(page, server);
    let count = 0;
    await provide((job) => run(job, info.outputPath(`job-${++count}`)));
  },

  // eslint-disable-next-line no-empty-pattern -- As above.
  file: ({}, provide, info) =>
    provide((name, content) => {
      writeFileSync(info.outputPath(name), content);
      return info.outputPath(name);
    }),
});

export { expect };
