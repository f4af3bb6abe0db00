import { useEffect, useState, type ReactNode } from 'react';

import { TOOLS } from '@/app/tools';
import type { ToolId } from '@/constants/toolIds';
import { startServices, type Services } from '@/services';
import type { Device, OutsideFile } from '@/services/Device';
import { createEngines } from '@/services/engines';
import { EngineBridge } from '@/services/engines/EngineBridge';
import { Job } from '@/services/job/Job';
import type { OutputFile } from '@/services/library/outputFile';

export interface PageJob {
  tool: ToolId;
  sources: OutsideFile[];
  passwords?: (string | null)[];
  options?: object;
}

export interface PageJobResult {
  state: string;
  message: string | null;
  /** Where an unforeseen failure came from. */
  detail?: string;
  notes: string[];
  details: Record<string, unknown>;
  files: OutputFile[];
  ms: number;
}

declare global {
  var jobs: { services: Services; latest?: Job; run(job: PageJob): Promise<PageJobResult> };
}

/** Does what a tool's screen does, in the same order. */
async function run(services: Services, { tool: toolId, sources, passwords, options }: PageJob): Promise<PageJobResult> {
  const tool = TOOLS.find(({ id }) => id === toolId);
  if (!tool) throw new Error(`There is no tool named ${toolId}`);
  const job = new Job(services, tool, options);
  window.jobs.latest = job;
  const [copied] = await Promise.all([job.inputs.copyIn(sources), services.engines.warm(tool.warms)]);

  const start = performance.now();
  await job.inputs.open(copied, passwords);
  await job.start();
  const ms = performance.now() - start;

  const { state, result, error } = job.record;
  await job.close();
  const outputIds = new Set(result?.outputIds);
  return {
    state,
    ms,
    message: error?.message ?? result?.message ?? null,
    detail: error?.detail,
    notes: result ? [...result.warnings, ...result.notes] : [],
    details: result?.details ?? {},
    files: services.library.files.filter(({ id }) => outputIds.has(id)),
  };
}

/** The app without its screens, driven from outside through `window.jobs`. */
export function JobsPage({ device }: { device: Device }): ReactNode {
  const [bridge] = useState(() => new EngineBridge(device));
  useEffect(() => {
    void startServices(device, createEngines(bridge)).then((services) => {
      window.jobs = { services, run: (job) => run(services, job) };
    });
  }, [device, bridge]);
  return (
    <device.EngineHost onConnect={bridge.onConnect} onMessage={bridge.onMessage} onDisconnect={bridge.onDisconnect} />
  );
}
