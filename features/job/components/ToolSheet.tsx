import type { ReactNode } from 'react';

import { MenuRow } from '@/components/MenuRow';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import type { FileKind } from '@/constants/fileTypes';
import type { ToolId } from '@/constants/toolIds';

import { useTools } from '../hooks/useTools';
import { takesAll } from '../tool';

interface Props {
  title: string;
  /** One for each file. */
  kinds: FileKind[];
  onChoose(toolId: ToolId): void;
  onClose(): void;
}

/** Offers the tools that take all of some files. */
export function ToolSheet({ title, kinds, onChoose, onClose }: Props): ReactNode {
  const tools = useTools().filter((tool) => takesAll(tool, kinds));
  return (
    <Sheet title={title} onClose={onClose}>
      {tools.length === 0 && <Notice>No tool takes all of these files at once. Try fewer, of one kind.</Notice>}
      {tools.map((tool) => (
        <MenuRow key={tool.id} label={tool.title} hint={tool.line} icon={tool.icon} onPress={() => onChoose(tool.id)} />
      ))}
    </Sheet>
  );
}
