/** Fixed, so that every run of a simulation gives the same events. */
export const RANDOM_SEED = 1;

/** FNV-1a, which turns a name into a seed. */
export function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash;
}

/** The number at `index` of a random sequence from 0 up to 1: MurmurHash3's final mix. */
export function getRandomFraction(seed: number, index: number): number {
  let hash = seed + Math.imul(index, 0x9e3779b9);
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** A repeatable replacement for `Math.random`. */
export function createRandom(): () => number {
  let callCount = 0;
  return () => getRandomFraction(RANDOM_SEED, callCount++);
}
