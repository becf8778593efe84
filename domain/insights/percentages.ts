/** A whole percentage, "new" if only the previous figure is 0, or "none" if both are. */
export type Change = number | 'new' | 'none';

export function getChange(current: number, previous: number): Change {
  if (previous === 0) return current === 0 ? 'none' : 'new';
  // Rounding the magnitude treats a rise and a fall of 12.5% alike.
  const magnitude = Math.round((Math.abs(current - previous) * 100) / previous);
  return current < previous && magnitude > 0 ? -magnitude : magnitude;
}

export function toPercent(ratio: number): number {
  return Math.round(ratio * 100);
}

/** Returns whole percentages that add up to 100, or two zeros if both amounts are 0. */
export function getShares(first: number, second: number): [number, number] {
  if (first + second === 0) return [0, 0];
  const firstShare = toPercent(first / (first + second));
  return [firstShare, 100 - firstShare];
}
