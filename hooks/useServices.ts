import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Services } from '@/services';
import type { OutputFile } from '@/services/library/outputFile';
import type { Settings } from '@/services/settings';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return use(ServicesContext)!;
}

/** Every output, newest first. */
export function useFiles(): OutputFile[] {
  return useStore(useServices().library.store, (library) => library.files);
}

export function useSettings(): Settings {
  return useStore(useServices().settings.store);
}
