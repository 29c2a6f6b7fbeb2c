// These limits repeat the server's, so that a form can refuse input offline.

export const CODE_LENGTH = 6;
export const RESEND_WAIT_SECONDS = 60;
export const MIN_PASSWORD_LENGTH = 12;
export const MAX_PASSWORD_LENGTH = 128;

const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@[a-z0-9][a-z0-9-]*(\.[a-z0-9][a-z0-9-]*)+$/;

export function normalizeEmail(email) {
  return email.trim().toLowerCase();
}

export function isValidEmail(email) {
  const normalizedEmail = normalizeEmail(email);
  return (
    normalizedEmail.length <= MAX_EMAIL_LENGTH &&
    EMAIL_PATTERN.test(normalizedEmail)
  );
}

/** Counts code points, as the server does: an emoji is one character. */
export function isValidPassword(password) {
  const { length } = Array.from(password);
  return length >= MIN_PASSWORD_LENGTH && length <= MAX_PASSWORD_LENGTH;
}
