import { chromium } from '@playwright/test';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { buildBrowserApp, serveBrowserApp } from './browserBuild';
import { chromiumOptions } from './chromium';
import { openJobRunner, type FileJob } from './jobRunner';

async function runJobs(listing: string, out: string): Promise<void> {
  const jobs: (FileJob & { id: string })[] = JSON.parse(readFileSync(listing, 'utf8'));
  await buildBrowserApp();
  const server = await serveBrowserApp();
  const browser = await chromium.launch(chromiumOptions());
  try {
    const page = await browser.newPage();
    page.on('console', (message) => console.error(message.text())).on('pageerror', console.error);
    const run = await openJobRunner(page, server);
    const results = [];
    for (const [index, { id, ...job }] of jobs.entries()) {
      const { details, ...result } = await run(job, resolve(out, String(index)));
      results.push({ id, ...details, ...result });
    }
    mkdirSync(out, { recursive: true });
    writeFileSync(resolve(out, 'results.json'), JSON.stringify(results, null, 2));
  } finally {
    await browser.close();
    server.close();
  }
}

const [listing, out] = process.argv.slice(2);
if (!listing || !out) throw new Error('Usage: npm run jobs -- JOBS.json OUT');
void runJobs(listing, out);
