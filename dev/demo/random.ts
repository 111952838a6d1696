export interface Random {
  /** From 0 up to, but not including, 1. */
  nextRatio(): number;
  /** From `min` to `max`, both included. */
  nextInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item | undefined;
}

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A Lehmer generator. The same `seedText` gives the same sequence. */
export function createRandom(seedText: string): Random {
  let state = 1;
  for (const character of seedText) {
    state = ((state + character.charCodeAt(0)) * MULTIPLIER) % MODULUS;
  }

  function nextRatio(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  return {
    nextRatio,
    nextInteger: (min, max) => min + Math.floor(nextRatio() * (max - min + 1)),
    pickItem: (items) => items[Math.floor(nextRatio() * items.length)],
  };
}
