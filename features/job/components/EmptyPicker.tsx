import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';

import type { Tool } from '../tool';

function invitation({ accepts, minInputs, maxInputs }: Tool): string {
  if (accepts.length > 1) return 'Pick images or a PDF';
  const [one, many] = accepts[0] === 'pdf' ? ['a PDF', 'PDFs'] : ['an image', 'images'];
  return maxInputs === 1 ? `Pick ${one}` : `Pick ${minInputs} to ${maxInputs} ${many}`;
}

export function EmptyPicker({ tool, children }: { tool: Tool; children: ReactNode }): ReactNode {
  return (
    <>
      <EmptyState
        icon={tool.icon}
        title={invitation(tool)}
        line="Nothing leaves this device, and your originals stay as they are."
      />
      <Card>{children}</Card>
    </>
  );
}
