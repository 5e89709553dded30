/** Something that whoever runs the shop can put right. Commands print it without a stack trace. */
export class OperatorError extends Error {}
