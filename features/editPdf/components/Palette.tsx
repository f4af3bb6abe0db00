import { capitalize } from 'es-toolkit';
import type { ReactNode } from 'react';

import { ColorRow } from '@/components/ColorRow';

import { MARK_TOOLS, type MarkTool } from '../services/markTools';

export function Palette({ tool, ...row }: { tool: MarkTool; value: string; onChange(color: string): void }): ReactNode {
  const colors = Object.entries(MARK_TOOLS[tool].palette).map(([name, value]) => ({ label: capitalize(name), value }));
  return <ColorRow label="Color" colors={colors} {...row} />;
}
