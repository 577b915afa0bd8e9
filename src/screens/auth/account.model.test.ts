import { newPasswordSchema, signInSchema } from './account.model';

describe('newPasswordSchema', () => {
  it.each([
    { title: '7 characters', password: 'a'.repeat(7), expected: false },
    { title: '8 characters', password: 'a'.repeat(8), expected: true },
    { title: '4 characters in 8 UTF-16 units', password: '🧸'.repeat(4), expected: false },
    { title: '72 bytes', password: 'ä'.repeat(36), expected: true },
    { title: '74 bytes in 37 characters', password: 'ä'.repeat(37), expected: false },
  ])('reports $expected for $title', ({ password, expected }) => {
    expect(newPasswordSchema.isValidSync(password)).toBe(expected);
  });
});

describe('signInSchema', () => {
  it('trims the address and keeps the spaces of the password', () => {
    const actual = signInSchema.validateSync({ email: ' ada@example.org ', password: ' secret ' });

    expect(actual).toEqual({ email: 'ada@example.org', password: ' secret ' });
  });
});
