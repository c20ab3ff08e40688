import { createHash } from 'node:crypto';

/** Random choices that a seed repeats. */
export const diceFor = (seed) => {
  let throws = 0;
  const fraction = () =>
    createHash('md5').update(`${seed} ${throws++}`).digest().readUInt32BE() / 2 ** 32;
  const below = (limit) => Math.floor(fraction() * limit);
  const pick = (choices) => choices[below(choices.length)];
  return {
    below,
    pick,
    chance: (probability) => fraction() < probability,
    /** A key of `{ key: weight }`. */
    weighted: (weights) =>
      pick(Object.entries(weights).flatMap(([key, weight]) => Array(weight).fill(key))),
  };
};
