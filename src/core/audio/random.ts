import { uniformFloat32 } from "pure-rand/distribution/uniformFloat32";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";

export type Range = readonly [minimum: number, maximum: number];

export interface Random {
  drawUniform(minimum: number, maximum: number): number;
  /** Uniform on a logarithmic scale, which suits frequencies and gains. */
  drawLogUniform(minimum: number, maximum: number): number;
  /** Distributed as the gaps between independent events. */
  drawExponential(mean: number): number;
  /** An integer in [minimum, maximum]. */
  drawInteger(minimum: number, maximum: number): number;
  drawItem<Items extends readonly [unknown, ...unknown[]]>(items: Items): Items[number];
}

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // Without a jump, small seeds give nearly equal first values.
  generator.jump();

  const drawUniform = (minimum: number, maximum: number) =>
    minimum + (maximum - minimum) * uniformFloat32(generator);
  const drawInteger = (minimum: number, maximum: number) =>
    Math.floor(drawUniform(minimum, maximum + 1));

  return {
    drawUniform,
    drawInteger,
    drawLogUniform: (minimum, maximum) => minimum * (maximum / minimum) ** drawUniform(0, 1),
    drawExponential: (mean) => -mean * Math.log(1 - drawUniform(0, 1)),
    drawItem: (items) => items[drawInteger(0, items.length - 1)] ?? items[0],
  };
}
