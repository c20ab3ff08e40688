/** A failure whose message tells the server's operator what is wrong and what to do. */
export class OperatorError extends Error {}
