export interface ByteSource {
  length: number;
  at(offset: number): number;
}

/** The numbers stored under a tag; none where the tag is absent. */
export type TiffDirectory = (tag: number) => number[];

const ENTRY_BYTES = 12;
const BYTES_BY_TYPE: Record<number, number | undefined> = { 1: 1, 3: 2, 4: 4, 5: 8, 7: 1 };

/** The directories of a TIFF, or of EXIF data, which has the same form. Reading past the end throws a RangeError. */
export function* tiffDirectories(bytes: ByteSource): Generator<TiffDirectory> {
  const littleEndian = bytes.at(0) === 0x49;

  function read(offset: number, size: number): number {
    if (offset + size > bytes.length) throw new RangeError('The directory is cut short');
    if (size === 8) return read(offset, 4) / read(offset + 4, 4);
    let value = 0;
    for (let byte = 0; byte < size; byte++)
      value = value * 256 + bytes.at(offset + (littleEndian ? size - 1 - byte : byte));
    return value;
  }

  function valuesOf(entry: number): number[] {
    const size = BYTES_BY_TYPE[read(entry + 2, 2)];
    if (!size) return [];
    const count = read(entry + 4, 4);
    const start = count * size <= 4 ? entry + 8 : read(entry + 8, 4);
    if (start + count * size > bytes.length) throw new RangeError('A tag runs past the end of the file');
    return Array.from({ length: count }, (_, index) => read(start + index * size, size));
  }

  const visited = new Set([0]);
  for (let offset = read(4, 4); !visited.has(offset);) {
    visited.add(offset);
    const first = offset + 2;
    const entries = Array.from({ length: read(offset, 2) }, (_, index) => first + index * ENTRY_BYTES);
    yield (tag) => {
      const entry = entries.find((candidate) => read(candidate, 2) === tag);
      return entry ? valuesOf(entry) : [];
    };
    offset = read(first + entries.length * ENTRY_BYTES, 4);
  }
}
