/** A problem in the developer's environment. Commands print `message` without a stack trace. */
export class SetupError extends Error {}
