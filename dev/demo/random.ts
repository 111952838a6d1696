export interface Random {
  /** From 0 up to, but not including, 1. */
  drawRatio(): number;
  /** From `min` to `max`, both included. */
  drawInteger(min: number, max: number): number;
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

  function drawRatio(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  return {
    drawRatio,
    drawInteger: (min, max) => min + Math.floor(drawRatio() * (max - min + 1)),
    pickItem: (items) => items[Math.floor(drawRatio() * items.length)],
  };
}
