/** Each tool's own folder adds its id here, as a key. Stored files are named by it, so one never changes. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface ToolIds {}

export type ToolId = keyof ToolIds;
