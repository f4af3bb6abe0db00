/** Pairs two sequences up with the fewest changes. An item without a partner stands beside `undefined`. */
export function align<A, B>(as: A[], bs: B[], same: (a: A, b: B) => boolean): [A | undefined, B | undefined][] {
  const costs = Array.from({ length: as.length + 1 }, () => new Uint16Array(bs.length + 1));
  const costOfPairing = (i: number, j: number): number => costs[i - 1][j - 1] + (same(as[i - 1], bs[j - 1]) ? 0 : 3);
  for (let i = 0; i <= as.length; i++) {
    for (let j = 0; j <= bs.length; j++) {
      costs[i][j] = i && j ? Math.min(costOfPairing(i, j), costs[i - 1][j] + 2, costs[i][j - 1] + 2) : 2 * (i + j);
    }
  }

  const pairs: [A | undefined, B | undefined][] = [];
  for (let i = as.length, j = bs.length; i + j > 0;) {
    if (i && j && costs[i][j] === costOfPairing(i, j)) pairs.push([as[--i], bs[--j]]);
    else if (i && costs[i][j] === costs[i - 1][j] + 2) pairs.push([as[--i], undefined]);
    else pairs.push([undefined, bs[--j]]);
  }
  return pairs.reverse();
}
