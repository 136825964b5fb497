export interface Random {
  /** Returns a number in [min, max). */
  getNumber(min: number, max: number): number;
  /** Returns an integer in [min, max]. */
  getInteger(min: number, max: number): number;
  getBoolean(probability: number): boolean;
  pickItem<const Item>(items: readonly Item[]): Item;
  createId(): string;
}

/** A linear congruential generator, so that a seed always gives the same sample data. */
export function createRandom(seed: number): Random {
  let state = seed >>> 0;

  function getNumber(min: number, max: number): number {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return min + (state / 2 ** 32) * (max - min);
  }

  const getInteger = (min: number, max: number): number => Math.floor(getNumber(min, max + 1));

  return {
    getNumber,
    getInteger,
    getBoolean: (probability) => getNumber(0, 1) < probability,
    pickItem(items) {
      const item = items[getInteger(0, items.length - 1)];
      if (item === undefined) {
        throw new RangeError('items must not be empty');
      }
      return item;
    },
    createId: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => getInteger(0, 15).toString(16)),
  };
}
