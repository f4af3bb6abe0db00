/** Pairs two sequences up at the least cost. An item without a partner costs 1, and stands beside `undefined`. */
export function align<A, B>(as: A[], bs: B[], costOf: (a: A, b: B) => number): [A | undefined, B | undefined][] {
  const costs = Array.from({ length: as.length + 1 }, () => new Float64Array(bs.length + 1));
  const paired = (i: number, j: number): number => costs[i - 1][j - 1] + costOf(as[i - 1], bs[j - 1]);
  for (let i = 0; i <= as.length; i++) {
    for (let j = 0; j <= bs.length; j++) {
      costs[i][j] = i && j ? Math.min(paired(i, j), costs[i - 1][j] + 1, costs[i][j - 1] + 1) : i + j;
    }
  }

  const pairs: [A | undefined, B | undefined][] = [];
  for (let i = as.length, j = bs.length; i + j > 0;) {
    if (i && j && costs[i][j] === paired(i, j)) pairs.push([as[--i], bs[--j]]);
    else if (i && costs[i][j] === costs[i - 1][j] + 1) pairs.push([as[--i], undefined]);
    else pairs.push([undefined, bs[--j]]);
  }
  return pairs.reverse();
}
