/** Returns a deterministic pseudo-random number in [0, 1) for a list of integers. */
export function hashToUnit(...seeds: number[]): number {
  let state = 0x9e3779b9;
  for (const seed of seeds) {
    state = Math.imul(state ^ seed, 0x85ebca6b);
    state = Math.imul(state ^ (state >>> 13), 0xc2b2ae35);
    state ^= state >>> 16;
  }
  return (state >>> 0) / 2 ** 32;
}

/** Returns value noise in [-1, 1] that varies smoothly with `position`, about once per unit. */
export function sampleNoise(position: number, seed: number): number {
  const index = Math.floor(position);
  const weight = (1 - Math.cos((position - index) * Math.PI)) / 2;
  return 2 * (hashToUnit(index, seed) * (1 - weight) + hashToUnit(index + 1, seed) * weight) - 1;
}
