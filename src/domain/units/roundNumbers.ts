/** Returns the largest of 1, 2 or 5 times a power of ten that does not exceed `limit`. */
export function floorToRoundNumber(limit: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(limit));
  return magnitude * ([5, 2].find((factor) => factor * magnitude <= limit) ?? 1);
}
