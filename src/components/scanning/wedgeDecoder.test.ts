import { array, assert, boolean, constantFrom, property, record } from 'fast-check';

import { createWedgeDecoder } from './wedgeDecoder';

describe('wedge decoder', () => {
  it('returns only the new scan when the field was not cleared', () => {
    const decoder = createWedgeDecoder();
    decoder.decodeSubmission('0042017');

    const actual = decoder.decodeSubmission('00420170042018');

    expect(actual).toEqual(['0042018']);
  });

  it('ignores a second submission of unchanged text', () => {
    const decoder = createWedgeDecoder();
    decoder.decodeSubmission('0042017');

    const actual = decoder.decodeSubmission('0042017');

    expect(actual).toEqual([]);
  });

  it('returns a code that is scanned again into the cleared field', () => {
    const decoder = createWedgeDecoder();
    decoder.decodeSubmission('0042017');
    decoder.decodeChange('0042017');

    const actual = decoder.decodeSubmission('0042017');

    expect(actual).toEqual(['0042017']);
  });

  it('keeps the text after the last line break for the next scan', () => {
    const actual = createWedgeDecoder().decodeChange('0042017\r\n0042018\n004');

    expect(actual).toEqual(['0042017', '0042018']);
  });

  it('returns each scan once, for any terminators and ignored clear calls', () => {
    const scanArbitrary = record({
      code: constantFrom('0042017', '0042018'),
      terminators: constantFrom(
        ['Enter'],
        ['Enter', 'Enter'],
        ['\n'],
        ['Enter', '\n'],
        ['\r', '\n'],
      ),
      isClearIgnored: boolean(),
    });

    assert(
      property(array(scanArbitrary), (scans) => {
        const decoder = createWedgeDecoder();
        const actual: string[] = [];
        let text = '';
        for (const { code, terminators, isClearIgnored } of scans) {
          for (const key of [...Array.from(code), ...terminators]) {
            text += key === 'Enter' ? '' : key;
            const decoded =
              key === 'Enter' ? decoder.decodeSubmission(text) : decoder.decodeChange(text);
            actual.push(...decoded);
            text = decoded.length > 0 && !isClearIgnored ? '' : text;
          }
        }

        expect(actual).toEqual(scans.map(({ code }) => code));
      }),
      { seed: 1 },
    );
  });
});
