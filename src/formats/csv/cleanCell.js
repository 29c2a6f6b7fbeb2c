// Longer than any valid cell. It bounds the work per row and the quoted text.
const MAX_CELL_LENGTH = 80;

const UNUSUAL_CHARACTER_PATTERN = /[^ -~]/;
const INVISIBLE_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2060]/g;
const DASH_PATTERN = /[\u2010-\u2015\u2212]/g;

// Quotes after a space, ="text" and 'text, which the CSV parser leaves in place.
const TEXT_MARKER_PATTERN = /^(=?"|')|["']$/g;

/** Replaces full-width forms, special spaces and dashes with plain ones. */
function normalizeCharacters(text) {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_PATTERN, '')
    .replace(DASH_PATTERN, '-')
    .replace(/\s/g, ' ');
}

/** Returns a cell as its author saw it. An absent cell is empty. */
export function cleanCell(cell = '') {
  const text = cell.trim().slice(0, MAX_CELL_LENGTH);
  const plainText = UNUSUAL_CHARACTER_PATTERN.test(text)
    ? normalizeCharacters(text)
    : text;
  return plainText.replace(TEXT_MARKER_PATTERN, '').trim();
}
