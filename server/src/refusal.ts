import { PROBLEM_STATUS, type Problem, type ProblemCode } from '@shop/contract';

/** An expected "no", which reaches an API caller as a problem and an operator as its message. */
export class Refusal extends Error {
  constructor(
    readonly code: ProblemCode,
    detail: string,
    readonly facts: Record<string, unknown> = {},
  ) {
    super(detail);
  }

  toProblem(): Problem {
    const { code, message: detail } = this;
    return { ...this.facts, status: PROBLEM_STATUS[code], code, detail };
  }
}

export function refuse(code: ProblemCode, detail: string, facts?: Record<string, unknown>): never {
  throw new Refusal(code, detail, facts);
}

/** Refuses as a failed validation does, for a field that only the shop's data can judge. */
export function refuseField(path: string, message: string): never {
  refuse('invalid_request', `${path}: ${message}`, { fields: [{ path, message }] });
}
