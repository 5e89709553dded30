import type { z } from 'zod';
import { refuse } from '../../../refusal';

export function refuseField(subject: string, path: string, message: string): never {
  refuse('invalid_request', `${subject}, ${path}: ${message}.`, { fields: [{ path, message }] });
}

/** The input with its defaults filled in, or a refusal that names its first fault. */
export function checked<Schema extends z.ZodType>(
  schema: Schema,
  input: z.input<Schema>,
  subject: string,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  return refuseField(subject, issue?.path.join('.') ?? '', issue?.message ?? '');
}
