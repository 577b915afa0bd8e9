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
  const credentials = { email: ' ada@example.org ', password: ' secret ' };

  it('trims email', () => {
    expect(signInSchema.validateSync(credentials).email).toBe('ada@example.org');
  });

  it('does not trim password', () => {
    expect(signInSchema.validateSync(credentials).password).toBe(' secret ');
  });
});
