import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

export interface Random {
  /** Both bounds are inclusive. */
  drawInteger: (min: number, max: number) => number;
  drawElement: <Element>(elements: readonly Element[]) => Element;
  shuffleElements: <Element>(elements: readonly Element[]) => Element[];
}

/** The same `seed` gives the same sequence. */
export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);

  function drawInteger(min: number, max: number): number {
    return unsafeUniformIntDistribution(min, max, generator);
  }

  function shuffleElements<Element>(elements: readonly Element[]): Element[] {
    const result = [...elements];
    for (let index = result.length - 1; index > 0; index -= 1) {
      const otherIndex = drawInteger(0, index);
      [result[index], result[otherIndex]] = [result[otherIndex], result[index]];
    }
    return result;
  }

  return {
    drawInteger,
    shuffleElements,
    drawElement: (elements) => elements[drawInteger(0, elements.length - 1)],
  };
}
