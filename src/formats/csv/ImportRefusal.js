/**
 * Why a row or a file cannot be imported. `code` selects the text that users
 * see, and `values` fills its placeholders.
 *
 * @typedef {{code: string, values?: object}} ImportProblem
 */

/** A problem of the whole file, from which nothing is imported. */
export class ImportRefusal extends Error {
  constructor(code, values) {
    super(`The file is refused with code "${code}"`);
    this.name = 'ImportRefusal';
    this.code = code;
    this.values = values;
  }
}
