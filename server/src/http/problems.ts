import type { FieldProblem, ProblemCode } from '@shop/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { describeOutage } from '../db/outage';
import { Refusal } from '../refusal';

const CODE_FOR_STATUS: Record<number, ProblemCode> = {
  403: 'forbidden',
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_media',
  429: 'rate_limited',
};

// PostgreSQL's codes for text it cannot store: a zero byte, or half of a surrogate pair in JSON.
const UNSTORABLE_TEXT = new Set(['22021', '22P05', '22P02']);
// Its codes for a number or a date beyond what a column holds.
const OUT_OF_RANGE = new Set(['22003', '22007', '22008', '22009']);
// The multipart parser's errors carry neither a status nor a code.
const BROKEN_UPLOAD = /multipart|^Premature close$/i;
const RETRY_AFTER_SECONDS = 2;
const MOST_FIELDS_NAMED = 20;

function invalidFields(error: FastifyError): Refusal {
  const fields: FieldProblem[] = (error.validation ?? [])
    .slice(0, MOST_FIELDS_NAMED)
    .map(issue => ({
      path: issue.instancePath.slice(1).replaceAll('/', '.') || (error.validationContext ?? ''),
      message: issue.message ?? 'Invalid',
    }));
  const detail = fields.map(({ path, message }) => `${path}: ${message}`).join('; ');
  return new Refusal('invalid_request', detail, { fields });
}

function asRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validation) return invalidFields(error);
  if (UNSTORABLE_TEXT.has(error.code)) {
    return new Refusal('invalid_request', 'The text holds a character that cannot be stored.');
  }
  if (OUT_OF_RANGE.has(error.code)) {
    return new Refusal('invalid_request', 'A number or a date is out of range.');
  }
  const isUpload = request.headers['content-type']?.toLowerCase().startsWith('multipart/');
  const { statusCode = isUpload && BROKEN_UPLOAD.test(error.message) ? 400 : 500 } = error;
  if (statusCode < 500) {
    return new Refusal(CODE_FOR_STATUS[statusCode] ?? 'invalid_request', error.message);
  }
  request.log.error({ err: error }, 'request failed');
  const facts = { requestId: request.id };
  const outage = describeOutage(error);
  return outage
    ? new Refusal('unavailable', `${outage} Try again shortly.`, facts)
    : new Refusal('internal', 'The shop could not finish this request.', facts);
}

export function sendProblem(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const problem = asRefusal(error, request).toProblem();
  if (problem.code === 'unavailable') reply.header('retry-after', RETRY_AFTER_SECONDS);
  void reply.code(problem.status).type('application/problem+json').send(JSON.stringify(problem));
}
