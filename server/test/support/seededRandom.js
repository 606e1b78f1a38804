import fc from 'fast-check';

const RANGE = 2 ** 30;
const BATCH = 1000;

/** The same choices for the same seed. */
export function seededRandom(seed) {
  let numbers = [];
  let batches = 0;
  function below(limit) {
    if (numbers.length === 0) {
      numbers = fc.sample(fc.noBias(fc.nat(RANGE)), {
        seed: seed * 100_003 + batches++,
        numRuns: BATCH,
      });
    }
    return numbers.pop() % limit;
  }
  return { below, pick: (list) => list[below(list.length)] };
}
