const IMAGENET_MEAN = [0.485, 0.456, 0.406];
const IMAGENET_DEVIATION = [0.229, 0.224, 0.225];

/** [height, width, RGB], from `low` for black to 1 for white. */
export function interleavedInput({ data }: Pick<ImageData, 'data'>, low: 0 | -1 = 0): Float32Array<ArrayBuffer> {
  const input = new Float32Array((data.length / 4) * 3);
  const scale = (1 - low) / 255;
  for (let from = 0, to = 0; from < data.length; from += 4, to += 3) {
    for (let channel = 0; channel < 3; channel++) input[to + channel] = data[from + channel] * scale + low;
  }
  return input;
}

/** [RGB, height, width], normalised as for ImageNet. */
export function imageNetInput({ data }: Pick<ImageData, 'data'>): Float32Array {
  const count = data.length / 4;
  const input = new Float32Array(count * 3);
  for (let channel = 0; channel < 3; channel++) {
    for (let pixel = 0; pixel < count; pixel++) {
      input[channel * count + pixel] =
        (data[pixel * 4 + channel] / 255 - IMAGENET_MEAN[channel]) / IMAGENET_DEVIATION[channel];
    }
  }
  return input;
}
