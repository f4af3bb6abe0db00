/** A tool that only writes a file, for tests of what all tools share. */
export function sampleTool(changes = {}) {
  return {
    id: 'mergePdf',
    accepts: ['pdf'],
    minInputs: 1,
    maxInputs: 3,
    protection: 'kept',
    warms: {},
    defaultOptions: () => ({ note: '' }),
    async run({ storage, scratchPath, inputs }) {
      const path = scratchPath('pdf');
      await storage.write(
        path,
        inputs
          .map(({ name }) => name)
          .join()
          .padEnd(250),
      );
      return { outputs: [{ path, mimeType: 'pdf', pageCount: 2 }] };
    },
    ...changes,
  };
}

export async function addOutputs({ device, library }, ...types) {
  const outputs = types.map((mimeType, index) => ({ path: `jobs/sample/${index}`, mimeType }));
  for (const { path, mimeType } of outputs)
    await device.storage.write(path, mimeType === 'pdf' ? '%PDF-1.' : 'content');
  return library.add('mergePdf', outputs);
}
