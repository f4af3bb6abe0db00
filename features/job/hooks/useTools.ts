import { createContext, use } from 'react';

import type { Tool } from '../tool';

export const ToolsContext = createContext<Tool[]>([]);

export function useTools(): Tool[] {
  return use(ToolsContext);
}
