/** A fault that the operator can put right. The command prints its message as one line, with no stack. */
export class StartupError extends Error {}
