import { sortBy } from "es-toolkit";

import { createUniformSource } from "../../../../dev/motion/random";

export function createRandom(seed: number) {
  const drawUniform = createUniformSource(seed);
  /** Both bounds are inclusive. */
  const drawInteger = (min: number, max: number) => Math.floor(drawUniform(min, max + 1));

  return {
    drawInteger,
    drawBoolean: (probability: number) => drawUniform(0, 1) < probability,
    pickItem: <Item>(items: Item[]) => items[drawInteger(0, items.length - 1)],
    shuffleItems<Item>(items: Item[]) {
      const rankedItems = items.map((item) => ({ item, rank: drawUniform(0, 1) }));
      return sortBy(rankedItems, ["rank"]).map(({ item }) => item);
    },
  };
}
