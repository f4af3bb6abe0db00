/** Cuts a list between each pair of neighbours that `parts`. */
export function splitWhere<T>(items: T[], parts: (before: T, item: T) => boolean): T[][] {
  const runs: T[][] = [];
  items.forEach((item, index) => {
    if (index === 0 || parts(items[index - 1], item)) runs.push([]);
    runs[runs.length - 1].push(item);
  });
  return runs;
}
