import { destination, pino, type DestinationStream, type Logger } from 'pino';

const EMAIL = /[^\s<>"'(),;:/]+@[^\s<>"'(),;:/]+/g;
const FLUSH_EVERY_MS = 200;
const MOST_BUFFERED_BYTES = 4 * 1024 * 1024;

/** Only chosen fields: a database error's `detail` repeats the row, and a mail error the recipient. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error).replace(EMAIL, '[email]') };
  const { name, message, stack, cause, code } = error as NodeJS.ErrnoException;
  return {
    type: name,
    code,
    message: message.replace(EMAIL, '[email]'),
    stack: stack?.replace(EMAIL, '[email]'),
    cause: cause === undefined ? undefined : describeError(cause),
  };
}

/** Writes in batches. While the output cannot be written, lines are dropped and the shop carries on. */
export function bufferedOutput(fd: number): DestinationStream {
  const output = destination({
    fd,
    sync: false,
    minLength: 4096,
    periodicFlush: FLUSH_EVERY_MS,
    maxLength: MOST_BUFFERED_BYTES,
  });
  return output.on('error', () => undefined);
}

export function createLogger(level: string, output: DestinationStream): Logger {
  return pino(
    {
      level,
      formatters: { level: label => ({ level: label }) },
      serializers: { err: describeError },
    },
    output,
  );
}
