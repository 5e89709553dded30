import { gzip } from 'node:zlib';
import type { FastifyInstance, FastifyRequest } from 'fastify';

const SMALLEST_BYTES = 2048;
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/;
const LOOPBACK = /^(::1$|(::ffff:)?127\.)/;

/** On this machine bytes cost nothing, and a proxy there compresses for the shopper itself. */
function gainsFromGzip({ headers, socket }: FastifyRequest): boolean {
  return (
    ACCEPTS_GZIP.test(headers['accept-encoding'] ?? '') &&
    !LOOPBACK.test(socket.remoteAddress ?? '')
  );
}

export function compressLargeAnswers(api: FastifyInstance): void {
  api.addHook('onSend', (request, reply, payload, done) => {
    const large =
      (typeof payload === 'string' || Buffer.isBuffer(payload)) && payload.length >= SMALLEST_BYTES;
    if (!large || !gainsFromGzip(request)) return done();
    reply.header('content-encoding', 'gzip').header('vary', 'accept-encoding');
    gzip(payload, { level: 1 }, done);
  });
}
