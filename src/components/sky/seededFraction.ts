/** Returns a repeatable pseudo-random fraction in [0, 1), for drawing scenery. */
export function getSeededFraction(seed: string, index: number): number {
  const seedValue = [...seed].reduce(
    (hash, character) => (hash * 31 + character.charCodeAt(0)) % 9973,
    0,
  );
  return Math.abs(Math.sin(seedValue + index * 12.9898) * 43_758.5453) % 1;
}
