import { range } from 'es-toolkit';

export const LONGEST_CODE = 16;
export const SYMBOLS = 256;

/** As a JPEG stores it: how many codes have each length from 1 to 16, and then their symbols, shortest code first. */
export type HuffmanTable = Uint8Array;

function codeLengths(counts: number[]): number[] {
  const lengths = counts.map(() => 0);
  const trees = counts.flatMap((count, symbol) => (count ? [{ count, symbols: [symbol] }] : []));
  while (trees.length > 1) {
    const [one, other] = trees.sort((a, b) => a.count - b.count).splice(0, 2);
    const symbols = [...one.symbols, ...other.symbols];
    symbols.forEach((symbol) => lengths[symbol]++);
    trees.push({ count: one.count + other.count, symbols });
  }
  // Halving brings the common symbols nearer to the rarest, which makes the tree shallower.
  return Math.max(...lengths) > LONGEST_CODE ? codeLengths(counts.map((count) => Math.ceil(count / 2))) : lengths;
}

/** The table for symbols that occur that often. */
export function tableFor(counts: number[]): HuffmanTable {
  // A JPEG may have no code of all ones, so one more symbol is counted in, and left out of the table.
  const lengths = codeLengths([...counts, 1]).slice(0, -1);
  const used = range(lengths.length).filter((symbol) => lengths[symbol] > 0);
  return Uint8Array.from([
    ...range(1, LONGEST_CODE + 1).map((length) => lengths.filter((other) => other === length).length),
    ...used.sort((a, b) => lengths[a] - lengths[b]),
  ]);
}

/** Each symbol's code, after a leading 1 that marks its length. A symbol that the table lacks has 0. */
export function codesOf(table: HuffmanTable): number[] {
  const codes = Array<number>(SYMBOLS).fill(0);
  for (let length = 1, code = 0b1_0, at = LONGEST_CODE; length <= LONGEST_CODE; length++, code <<= 1) {
    for (let left = table[length - 1]; left > 0; left--) codes[table[at++]] = code++;
  }
  return codes;
}
