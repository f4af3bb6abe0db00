import type { Storage } from '@/services/Device';

/** Stands in for the phone's own HEIC decoder. libheif is LGPL, so it never ships. */
export async function convertHeic(storage: Storage, path: string, output: string): Promise<void> {
  const { default: libheif } = await import('libheif-js/wasm-bundle');
  const images = new libheif.HeifDecoder().decode(await storage.read(path, 0, await storage.size(path)));
  try {
    const pixels = new ImageData(images[0].get_width(), images[0].get_height());
    if (!(await new Promise((resolve) => images[0].display(pixels, resolve)))) throw new Error('Damaged HEIC');
    const canvas = new OffscreenCanvas(pixels.width, pixels.height);
    canvas.getContext('2d')!.putImageData(pixels, 0, 0);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.92 });
    await storage.write(output, new Uint8Array(await jpeg.arrayBuffer()));
  } finally {
    images.forEach((image) => image.free());
  }
}
