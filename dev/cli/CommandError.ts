/** An expected failure of a command. It is printed as one line, without a stack trace. */
export class CommandError extends Error {}
