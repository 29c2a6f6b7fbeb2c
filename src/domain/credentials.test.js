import { isValidEmail, isValidPassword, normalizeEmail } from './credentials';

test('normalizeEmail trims and lowers the case', () => {
  expect(normalizeEmail(' First@Example.COM\n')).toBe('first@example.com');
});

test.each([
  ['first@example.com', true],
  [' First@Example.com ', true],
  ["o'brien+water@mail.example.co.uk", true],
  [`${'a'.repeat(242)}@example.com`, true],
  [`${'a'.repeat(243)}@example.com`, false],
  ['', false],
  ['first@example', false],
  ['first@example..com', false],
  ['first last@example.com', false],
  ['first@example.com, second@example.com', false],
  ['zoë@example.com', false],
])('isValidEmail(%j) is %s', (email, expected) => {
  expect(isValidEmail(email)).toBe(expected);
});

test.each([
  [11, 'a', false],
  [12, 'a', true],
  [128, 'a', true],
  [129, 'a', false],
  [11, '💧', false],
  [128, '💧', true],
])('a password of %d times %s is valid: %s', (length, character, expected) => {
  expect(isValidPassword(character.repeat(length))).toBe(expected);
});
