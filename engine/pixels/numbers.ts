export function unit(value: number): number {
  return value < 0 ? 0 : value > 1 ? 1 : value;
}

/** The value that `share` of the others lie below. */
export function quantile(values: ArrayLike<number>, share: number): number {
  return Float32Array.from(values).sort()[Math.round(share * (values.length - 1))];
}

export function quantileBy<T>(items: T[], share: number, valueOf: (item: T) => number): number {
  return quantile(items.map(valueOf), share);
}

/** 0 up to `from`, 1 from `to` on, and a straight line between. */
export function ramp(value: number, from: number, to: number): number {
  return unit((value - from) / (to - from));
}
