import { describeOutage } from '../db/outage';
import { OperatorError } from '../operator-error';
import { Refusal } from '../refusal';

/** What to print for a failure: a sentence when the cause is the operator's to fix, else its stack. */
export function explain(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const outage = describeOutage(error);
  if (outage) return `${outage} ${error.message || String((error as NodeJS.ErrnoException).code)}`;
  const expected = error instanceof OperatorError || error instanceof Refusal || 'syscall' in error;
  // A wrong password, a missing database, a missing right.
  const refusedByDatabase = /^(28...|3D000|42501)$/.test(String((error as { code?: string }).code));
  return expected || refusedByDatabase ? error.message : (error.stack ?? error.message);
}
