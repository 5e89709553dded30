import type { FieldProblem, Problem, ProblemCode } from '@shop/contract';

/** `offline` and `unreachable` mean that no answer came: the server may still have acted. */
export type FailureCode = ProblemCode | 'offline' | 'unreachable';

export class ApiFailure extends Error {
  readonly code: FailureCode;
  /** 0 when no answer came. */
  readonly status: number;
  readonly fields: FieldProblem[];
  /** What the refusal carries beside its code, such as `available`. */
  readonly facts: Record<string, unknown>;

  constructor(
    code: FailureCode,
    { status = 0, detail = code, fields = [], ...facts }: Partial<Problem> = {},
  ) {
    super(detail);
    this.code = code;
    this.status = status;
    this.fields = fields;
    this.facts = facts;
  }

  /** Whether the same call might succeed a moment later. */
  get isPassing(): boolean {
    return this.status === 0 || this.status >= 502;
  }
}

export function hasProblem(error: unknown, ...codes: FailureCode[]): error is ApiFailure {
  return error instanceof ApiFailure && codes.includes(error.code);
}
