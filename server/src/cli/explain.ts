import { OperatorError } from '../operator-error';
import { Refusal } from '../refusal';

/** What to print for a failure: a sentence when the cause is the operator's to fix, else its stack. */
export function explain(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const expected = error instanceof OperatorError || error instanceof Refusal || 'syscall' in error;
  return expected ? error.message : (error.stack ?? error.message);
}
