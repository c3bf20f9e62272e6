export interface SeededRandom {
  /** From `min` to `max`, both included. */
  drawInteger(min: number, max: number): number;
  drawBoolean(probability: number): boolean;
  /** `items` must not be empty. */
  pickItem<Item>(items: readonly Item[]): Item;
}

/** A linear congruential generator, which is random enough for sample data. */
export function createSeededRandom(seed: number): SeededRandom {
  let state = seed >>> 0;

  function drawFraction(): number {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  }

  return {
    drawInteger: (min, max) => min + Math.floor(drawFraction() * (max - min + 1)),
    drawBoolean: (probability) => drawFraction() < probability,
    pickItem: <Item>(items: readonly Item[]) => items[Math.floor(drawFraction() * items.length)] as Item,
  };
}
