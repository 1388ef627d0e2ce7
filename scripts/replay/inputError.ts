/** A fault in a file or an argument. Its message is shown without a stack trace. */
export class InputError extends Error {}
