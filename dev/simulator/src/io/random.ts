/** A number from 0 up to 1 that depends only on `key`: FNV-1a, then MurmurHash3's final mix. */
export function hashToFraction(key: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < key.length; index++) {
    hash = Math.imul(hash ^ key.charCodeAt(index), 0x01000193);
  }
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** A repeatable replacement for `Math.random`. */
export function createRandom(seed: number): () => number {
  let callCount = 0;
  return () => hashToFraction(`${seed}/${callCount++}`);
}
