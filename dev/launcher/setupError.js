/** A problem that the developer can fix from the message alone, so no stack trace is printed. */
export class SetupError extends Error {}
