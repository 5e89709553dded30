import { OperatorError } from '../operator-error';

export class EngineHalted extends OperatorError {
  constructor(what: string, cause: unknown) {
    super(`${what}: ${cause instanceof Error ? cause.message : String(cause)}`);
  }
}

// PostgreSQL's classes for a lost connection, a lack of resources, a shutdown and a failing disk,
// then its codes for a deadlock and a serialisation failure.
const SERVER_CODES = /^(08|53|57|58)...$|^(40P01|40001)$/;
const NETWORK_CODES = /^E(CONN(REFUSED|RESET)|PIPE|TIMEDOUT|(HOST|NET)UNREACH|NOTFOUND|AI_AGAIN)$/;
// The driver's own failures have no code.
const DRIVER_MESSAGES =
  /^(Connection terminated|timeout exceeded when trying|Client .* not queryable)/;

/** Says what is wrong when a failure is one that passes, so that the caller should try again. */
export function describeOutage(error: Error & { code?: unknown }): string | undefined {
  const code = String(error.code);
  if (code === 'ENOSPC' || code === 'EDQUOT' || /No space left on device/i.test(error.message)) {
    return "The shop's disk is full.";
  }
  const unreachable =
    error instanceof EngineHalted ||
    SERVER_CODES.test(code) ||
    NETWORK_CODES.test(code) ||
    (error as NodeJS.ErrnoException).syscall === 'connect' ||
    DRIVER_MESSAGES.test(error.message);
  return unreachable ? "The shop's database is not available." : undefined;
}
