/**
 * A final answer to a request, as opposed to a failure that a retry can fix.
 * `code` is a Cloud Functions error code; `reason` selects the text that the user reads.
 */
export class Refusal extends Error {
  constructor(code, reason, details = {}) {
    super(`Request refused with code ${code} and reason ${reason}`);
    this.name = 'Refusal';
    this.code = code;
    this.reason = reason;
    this.details = details;
  }
}
