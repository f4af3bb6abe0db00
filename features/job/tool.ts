import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';

import type { FileKind, InputKind } from '@/constants/fileTypes';
import type { ToolHue } from '@/constants/theme';
import type { JobResult } from '@/services/job/runTool';
import type { ToolLogic } from '@/services/job/tool';
import type { OutputFile } from '@/services/library/outputFile';

export interface ResultExtrasProps {
  result: JobResult;
  outputs: OutputFile[];
}

/** A row of the table of tools: its logic, its tile and its screen. */
export interface Tool<Options extends object = object, Kind extends InputKind = InputKind> extends ToolLogic<
  Options,
  Kind
> {
  title: string;
  /** The one line under the title. */
  line: string;
  icon: LucideIcon;
  hue: ToolHue;
  /** Stays mounted behind Progress and Result, so Adjust finds it as it was left. */
  Screen: ComponentType;
  /** The tool's own part of Result. */
  ResultExtras?: ComponentType<ResultExtrasProps>;
  /** A button on the Result of every output that this tool accepts, which opens it with these options. */
  shortcut?: { label: string; options: Partial<Options> };
}

/** Checks a tool against its own options and inputs, then lets it stand in one table with the others. */
export function defineTool<Options extends object, Kind extends InputKind>(tool: Tool<Options, Kind>): Tool {
  return tool as unknown as Tool;
}

export function takesAll(tool: Tool, kinds: FileKind[]): boolean {
  return kinds.length <= tool.maxInputs && kinds.every((kind) => tool.accepts.some((accepted) => accepted === kind));
}
