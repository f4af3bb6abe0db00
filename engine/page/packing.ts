/** WebAssembly packs to a third of its size. Models and CJK fonts hardly shrink, so they ship as they are. */
export function shipsGzipped(name: string): boolean {
  return name.endsWith('.wasm');
}

export async function unpacked(name: string, shipped: Blob): Promise<Blob> {
  return shipsGzipped(name)
    ? new Response(shipped.stream().pipeThrough(new DecompressionStream('gzip'))).blob()
    : shipped;
}
