import { chunk, uniq } from 'es-toolkit';

import { joinBytes } from '@/utils/bytes';

import { BitWriter } from '../BitWriter';
import type { CodedStrip } from './codedStrip';
import { codesOf, SYMBOLS, tableFor } from './huffman';
import { ScanReader, TABLE_IDS } from './ScanReader';

function countSymbols(tokens: Int32Array, counts: number[]): void {
  for (let at = 0; at < tokens.length; at++) counts[tokens[at] >> 16]++;
}

function scanOf(tokens: Int32Array, codes: number[]): CodedStrip['scan'] {
  const bits = new BitWriter({ escapesMarkers: true });
  for (let at = 0; at < tokens.length; at++) {
    bits.put(codes[tokens[at] >> 16]);
    bits.put(tokens[at] & 0xffff);
  }
  return bits.finish(1);
}

/** The same coefficients, under Huffman tables that are made for all the strips together. */
export function withSharedTables(strips: CodedStrip[]): CodedStrip[] {
  const [{ blocks, units }] = strips;
  // Tokens take six times a scan's bytes, so each strip is read twice instead of being kept.
  const reader = new ScanReader(blocks, units);
  const counts = Array<number>(2 * uniq(blocks).length * SYMBOLS).fill(0);
  strips.forEach((strip) => countSymbols(reader.tokensOf(strip), counts));

  const shared = chunk(counts, SYMBOLS).map(tableFor);
  const codes = shared.flatMap(codesOf);
  const tables = joinBytes(shared.flatMap((table, index) => [[TABLE_IDS[index]], table]));
  return strips.map((strip) => ({ ...strip, tables, scan: scanOf(reader.tokensOf(strip), codes) }));
}
