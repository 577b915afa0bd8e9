import { TEST_LOGINS } from '../demo/testLogins';
import { findDevModules, findTestLogins } from './bundleInspection';

test('a module from dev/ is reported', () => {
  const actual = findDevModules(['/index.ts', '/dev/stand-ins/toggle.ts']);

  expect(actual).toEqual(['/dev/stand-ins/toggle.ts']);
});

test("a package's own dev directory is not reported", () => {
  const actual = findDevModules(['/node_modules/library/dev/index.js']);

  expect(actual).toEqual([]);
});

test('a test login between binary data is reported', () => {
  const { email } = TEST_LOGINS.cashier;

  const actual = findTestLogins(Buffer.from(`\0\u00ff${email}\0`, 'latin1'));

  expect(actual).toEqual([email]);
});
