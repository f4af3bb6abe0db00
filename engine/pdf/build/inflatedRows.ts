import { Unzlib } from 'fflate';

const INFLATE_STEP_BYTES = 16 * 1024;

/** Yields one buffer again and again, and stops at the last row, however much more the data would inflate to. */
export function* inflatedRows(compressed: Uint8Array[], rowBytes: number, height: number): Generator<Uint8Array> {
  const inflated: Uint8Array[] = [];
  const inflater = new Unzlib((piece) => inflated.push(piece));
  const row = new Uint8Array(rowBytes);
  let filled = 0;
  let rowsLeft = height;
  for (const chunk of compressed) {
    for (let start = 0; start < chunk.length; start += INFLATE_STEP_BYTES) {
      inflater.push(chunk.subarray(start, start + INFLATE_STEP_BYTES));
      for (let piece of inflated.splice(0)) {
        while (piece.length >= rowBytes - filled) {
          row.set(piece.subarray(0, rowBytes - filled), filled);
          piece = piece.subarray(rowBytes - filled);
          filled = 0;
          yield row;
          if (--rowsLeft === 0) return;
        }
        row.set(piece, filled);
        filled += piece.length;
      }
    }
  }
  throw new RangeError('The PNG is cut short');
}
