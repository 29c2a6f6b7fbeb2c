import { createHash } from 'crypto';

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A seeded Park–Miller generator. Hashing decorrelates consecutive seeds. */
export function createRandom(seed) {
  const hash = createHash('sha256').update(String(seed)).digest();
  let state = (hash.readUInt32BE() % (MODULUS - 1)) + 1;

  function getFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  const getInteger = (min, max) =>
    min + Math.floor(getFraction() * (max - min + 1));

  return {
    /** Both limits are inclusive. */
    getInteger,
    isChosen: probability => getFraction() < probability,
    /** Returns undefined for an empty array. */
    pickItem: items => items[getInteger(0, items.length - 1)],
  };
}
