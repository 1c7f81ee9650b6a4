/** An expected failure. Callers branch on `code`; `message` is for developers and is never shown. */
export class CodedError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'CodedError';
    this.code = code;
  }
}
