import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export function createRandom(seed) {
  const generator = xoroshiro128plus(seed);
  generator.jump();

  const getRandom = () => (generator.next() >>> 0) / 2 ** 32;
  const getRandomInteger = (bound) => Math.floor(getRandom() * bound);
  const pickRandom = (items) => items[getRandomInteger(items.length)];
  return { getRandom, getRandomInteger, pickRandom };
}
