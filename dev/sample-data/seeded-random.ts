export interface SeededRandom {
  /** From `min` to `max`, both included. */
  generateInteger(min: number, max: number): number;
  generateBoolean(probability: number): boolean;
  /** `items` must not be empty. */
  pickItem<Item>(items: readonly Item[]): Item;
}

/** A linear congruential generator, which is random enough for sample data. */
export function createSeededRandom(seed: number): SeededRandom {
  let state = seed >>> 0;

  function generateFraction(): number {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  }

  return {
    generateInteger: (min, max) => min + Math.floor(generateFraction() * (max - min + 1)),
    generateBoolean: (probability) => generateFraction() < probability,
    pickItem: <Item>(items: readonly Item[]) => items[Math.floor(generateFraction() * items.length)] as Item,
  };
}
