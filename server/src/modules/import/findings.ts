import type { ImportFinding } from '@shop/contract';

export type Place = Pick<ImportFinding, 'row' | 'column'>;

export const WHOLE_FILE: Place = { row: 0, column: '' };

/** A value or a file that cannot be read. The message names the cause and the cure. */
export class Unreadable extends Error {
  constructor(
    message: string,
    readonly place: Place = WHOLE_FILE,
  ) {
    super(message);
  }
}

/** A warning says what was assumed. One error stops the whole import. */
export class Findings {
  readonly warnings: ImportFinding[] = [];
  readonly errors: ImportFinding[] = [];

  warn(place: Place, message: string): void {
    this.warnings.push({ ...place, message });
  }

  fail(place: Place, message: string): void {
    this.errors.push({ ...place, message });
  }
}
