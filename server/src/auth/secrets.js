import { createHash, createHmac, randomBytes, randomInt } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;
const CODE_LENGTH = 6;

export function createToken() {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

export function hashToken(token) {
  return createHash('sha256').update(token).digest();
}

export function createCode() {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/**
 * For values with too little entropy for a plain hash, which a search would
 * reverse: codes, e-mail addresses and IP addresses.
 */
export function computeHmac(secret, value) {
  return createHmac('sha256', secret).update(value).digest();
}
