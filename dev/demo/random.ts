import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

export interface Random {
  /** Both bounds are inclusive. */
  drawInteger: (min: number, max: number) => number;
  drawElement: <Element>(elements: readonly Element[]) => Element;
}

/** The same `seed` gives the same sequence. */
export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);

  function drawInteger(min: number, max: number): number {
    return unsafeUniformIntDistribution(min, max, generator);
  }

  return { drawInteger, drawElement: (elements) => elements[drawInteger(0, elements.length - 1)] };
}
