/** An error that a screen can turn into a message by its `code`. It never holds what the user typed. */
export class RecordsError extends Error {
  constructor(code, cause) {
    super(code);
    this.name = 'RecordsError';
    this.code = code;
    this.cause = cause;
  }
}
