import {createArray} from './createArray';

/** Returns the next pseudorandom number, from `min` up to but excluding `max`. */
export type GetRandom = (min: number, max: number) => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;
const NOISE_PERIOD = 256;

/** The Park–Miller generator. Changing it changes the random marks of every stored project. */
export function createRandom(seed: number): GetRandom {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;
  const getRandom: GetRandom = (min, max) => {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  };
  // The first two outputs are nearly equal for nearby seeds.
  getRandom(0, 1);
  getRandom(0, 1);
  return getRandom;
}

/** Returns smooth value noise from -1 to 1, with one random value per whole `position` >= 0. */
export function createNoise(getRandom: GetRandom): (position: number) => number {
  const values = createArray(NOISE_PERIOD, () => getRandom(-1, 1));
  return position => {
    const index = Math.floor(position);
    const start = values[index % NOISE_PERIOD] ?? 0;
    const end = values[(index + 1) % NOISE_PERIOD] ?? 0;
    const fraction = position - index;
    return start + (end - start) * fraction * fraction * (3 - 2 * fraction);
  };
}
