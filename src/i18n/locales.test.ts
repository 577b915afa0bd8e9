import { germanMessages } from './locales/de';
import { englishMessages } from './locales/en';

function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]: [string, string | object]) =>
    typeof value === 'string'
      ? [[prefix + key, value] satisfies [string, string]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** `count` is left out, because a singular form may spell the number as a word. */
function getVariablesByKey(messages: object): Record<string, string[]> {
  return Object.fromEntries(
    flattenMessages(messages).map(([key, message]) => {
      const variables = new Set(message.match(/(?<={{)(?!count\b)\w+/g));
      return [key, [...variables].sort()];
    }),
  );
}

describe('translations', () => {
  it('have the same keys and variables in English and German', () => {
    const actual = getVariablesByKey(germanMessages);
    const expected = getVariablesByKey(englishMessages);

    expect(actual).toEqual(expected);
  });

  it('have no empty message', () => {
    const messages = flattenMessages({ en: englishMessages, de: germanMessages });

    const actual = messages.filter(([, message]) => message.trim() === '');

    expect(actual).toEqual([]);
  });

  it('have a plural form for each singular form', () => {
    const keys = flattenMessages(englishMessages).map(([key]) => key);

    const actual = keys.filter(
      (key) => key.endsWith('_one') && !keys.includes(key.replace(/_one$/, '_other')),
    );

    expect(actual).toEqual([]);
  });
});
