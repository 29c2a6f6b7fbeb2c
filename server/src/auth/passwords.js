import argon2 from 'argon2';
import { createToken } from './secrets.js';

const ARGON2_OPTIONS = {
  type: argon2.argon2id,
  memoryCost: 19 * 1024,
  timeCost: 2,
  parallelism: 1,
};

// Keyboards differ in whether they send "é" as one code point or two.
const UNICODE_FORM = 'NFKC';

export function hashPassword(password) {
  return argon2.hash(password.normalize(UNICODE_FORM), ARGON2_OPTIONS);
}

const dummyHash = await hashPassword(createToken());

/**
 * Without a `passwordHash` it verifies against the hash of a random value, so
 * that the response time does not reveal which addresses have a password.
 *
 * @param {string} password
 * @param {string | null | undefined} passwordHash
 */
export function verifyPassword(password, passwordHash) {
  return argon2.verify(
    passwordHash ?? dummyHash,
    password.normalize(UNICODE_FORM),
  );
}
