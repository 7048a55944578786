export const unique = <T>(values: T[]) => [...new Set(values)];

/** The first value of each key, in order. */
export function uniqueBy<T>(values: T[], keyOf: (value: T) => unknown): T[] {
  const seen = new Set();
  return values.filter((value) => !seen.has(keyOf(value)) && seen.add(keyOf(value)));
}

/** The first value with the least cost. */
export function minBy<T>(values: T[], costOf: (value: T) => number): T | undefined {
  let best: { value: T; cost: number } | undefined;
  for (const value of values) {
    const cost = costOf(value);
    if (!best || cost < best.cost) best = { value, cost };
  }
  return best?.value;
}

/** The value that `share` of the values lie below; 0.5 gives the median. */
export const quantile = (values: number[], share: number) =>
  [...values].sort((a, b) => a - b)[Math.min(values.length - 1, Math.floor(values.length * share))];
