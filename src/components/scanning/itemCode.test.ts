import { getVendorNumber, parseFullCode, parseShortCode } from './itemCode';

describe('parseFullCode', () => {
  it.each([
    ['plain digits', '0042017'],
    ['surrounding white space', ' 0042017\t'],
    ['an AIM identifier', ']C00042017'],
    ['an AIM identifier in a German layout', '+C00042017'],
    ['a French layout', "àà'éà&è"],
    ['an AIM identifier in a French layout', "$Cààà'éà&è"],
    ['a Czech layout', 'ééčěé+ý'],
    ['a Hungarian layout', 'öö42ö17'],
    ['Arabic digits', '٠٠٤٢٠١٧'],
    ['Persian digits', '۰۰۴۲۰۱۷'],
  ])('reads a code with %s', (_, text) => {
    expect(parseFullCode(text)).toBe('0042017');
  });

  it.each([
    ['six digits', '042017'],
    ['an EAN-8', '40042017'],
    ['an EAN-13', '4006380042017'],
    ['a serial number', 'AC00042017'],
    ['a word', 'jackets'],
    ['a short code of seven characters', '123-456'],
    ['empty text', ''],
  ])('refuses %s', (_, text) => {
    expect(parseFullCode(text)).toBeNull();
  });
});

describe('parseShortCode', () => {
  it.each(['42/17', '42-17', '42 / 17', '0042/017'])('pads %s', (text) => {
    expect(parseShortCode(text)).toBe('0042017');
  });

  it.each(['42', '42/', '/17', '10000/1', '42/1000', '4/2/17'])('refuses %s', (text) => {
    expect(parseShortCode(text)).toBeNull();
  });
});

describe('getVendorNumber', () => {
  it('reads the first four digits', () => {
    expect(getVendorNumber('0042017')).toBe(42);
  });
});
