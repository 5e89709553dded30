import type { FastifyRequest } from 'fastify';
import { buffer } from 'node:stream/consumers';
import { MOST_UPLOAD_BYTES } from '../../media/pictures';
import { refuse } from '../../refusal';

// One byte over, so that the media store sees a larger file as too large and says so.
const limits = { files: 1, fields: 10, fieldSize: 1024, fileSize: MOST_UPLOAD_BYTES + 1 };

function noFile(): never {
  refuse('invalid_request', 'Send one picture as a file in multipart form data.');
}

export async function receivePicture(request: FastifyRequest): Promise<Buffer> {
  const part = await request.file({ limits }).catch(noFile);
  return part ? buffer(part.file).catch(noFile) : noFile();
}
