import { buildFileName } from './fileName';

test.each([
  [['Spring Kids Sale', 'Labels'], 'Spring-Kids-Sale-Labels.pdf'],
  [['../Frühjahr 2027/28?', 'Etiketten'], 'Frühjahr-2027-28-Etiketten.pdf'],
  [['🧸', 'Labels'], 'Labels.pdf'],
  [['x'.repeat(100), 'Labels'], `${'x'.repeat(40)}-Labels.pdf`],
])('builds a file name from %j', (parts, expected) => {
  const actual = buildFileName(parts, 'pdf');

  expect(actual).toBe(expected);
});
