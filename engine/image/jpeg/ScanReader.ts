import { sum } from 'es-toolkit';

import { viewOf } from '@/utils/bytes';

import { lengthOf } from '../BitWriter';
import type { CodedStrip } from './codedStrip';
import { codesOf, LONGEST_CODE } from './huffman';

/** For luma and then for chroma: the table for a block's first coefficient, and the one for its others. */
export const TABLE_IDS = [0x00, 0x10, 0x01, 0x11];
const COEFFICIENTS = 64;
const END_OF_BLOCK = 0;

/** Without the zero that follows each 0xFF, and with room to read past the end. */
function unescaped(scan: Uint8Array): DataView {
  const bytes = new Uint8Array(scan.length + 4);
  for (let from = 0, to = 0; from < scan.length; from += scan[from] === 0xff ? 2 : 1) bytes[to++] = scan[from];
  return viewOf(bytes);
}

/** Undoes the Huffman coding of a picture's strips. It reads only what MozJPEG has just written. */
export class ScanReader {
  /** By a table's index and the next 16 bits: the code's length and its symbol, a byte each. */
  private readonly lookup = new Uint16Array(TABLE_IDS.length << 16);
  private readonly tokens: Int32Array;

  constructor(
    private readonly blocks: number[],
    mostUnits: number,
  ) {
    this.tokens = new Int32Array(mostUnits * blocks.length * COEFFICIENTS);
  }

  /**
   * A token's upper half is a table's index and a symbol, a byte each. Its lower half is the number that follows the
   * symbol, as `BitWriter` takes it. The tokens last until the next call.
   */
  tokensOf({ tables, scan, units }: CodedStrip): Int32Array {
    this.learn(tables);
    return this.tokens.subarray(0, this.decode(unescaped(scan), units));
  }

  private learn(tables: Uint8Array): void {
    for (let at = 0; at < tables.length; at += LONGEST_CODE + sum([...tables.subarray(at, at + LONGEST_CODE)])) {
      const lookup = this.lookup.subarray(TABLE_IDS.indexOf(tables[at++]) << 16);
      codesOf(tables.subarray(at)).forEach((code, symbol) => {
        const length = lengthOf(code);
        const first = (code << (16 - length)) & 0xffff;
        if (code) lookup.fill((length << 8) | symbol, first, first + (1 << (16 - length)));
      });
    }
  }

  private decode(bytes: DataView, units: number): number {
    const { blocks, lookup, tokens } = this;
    let count = 0;
    for (let block = 0, bit = 0; block < units * blocks.length; block++) {
      const firstTable = 2 * blocks[block % blocks.length];
      for (let done = 0, table = firstTable; done < COEFFICIENTS; table = firstTable + 1) {
        const found = lookup[(table << 16) | ((bytes.getInt32(bit >> 3) << (bit & 7)) >>> 16)];
        const symbol = found & 0xff;
        const numberLength = symbol & 15;
        bit += found >> 8;
        const next = (1 << 16) | ((bytes.getInt32(bit >> 3) << (bit & 7)) >>> 16);
        bit += numberLength;
        tokens[count++] = (table << 24) | (symbol << 16) | (next >> (16 - numberLength));
        done += done > 0 && symbol === END_OF_BLOCK ? COEFFICIENTS : (symbol >> 4) + 1;
      }
    }
    return count;
  }
}
