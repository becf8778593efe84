import { createHash } from 'node:crypto';

/** Returns a generator of numbers in [0, 1) that repeats for the same `seed`. */
export function createRandom(seed: string | number): () => number {
  let counter = 0;
  return () => createHash('sha1').update(`${seed}/${counter++}`).digest().readUInt32BE() / 2 ** 32;
}
