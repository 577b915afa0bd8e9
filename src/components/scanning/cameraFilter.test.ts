import { createCameraFilter } from './cameraFilter';

function filterReads(reads: [text: string, now: number][]): string[] {
  const acceptRead = createCameraFilter();
  return reads.filter(([text, now]) => acceptRead(text, now)).map(([text]) => text);
}

describe('camera filter', () => {
  it('accepts a code once for as long as it stays visible', () => {
    const actual = filterReads(Array.from({ length: 20 }, (_, index) => ['0042017', index * 500]));

    expect(actual).toEqual(['0042017']);
  });

  it('ignores a code that is read in one frame only', () => {
    const actual = filterReads([
      ['0042018', 0],
      ['0042017', 30],
      ['0042017', 60],
    ]);

    expect(actual).toEqual(['0042017']);
  });

  it('accepts a code again after it was out of sight', () => {
    const actual = filterReads([
      ['0042017', 0],
      ['0042017', 30],
      ['0042017', 2000],
      ['0042017', 2030],
    ]);

    expect(actual).toEqual(['0042017', '0042017']);
  });
});
