import { IMAGE_WIDTHS } from '@shop/contract';
import type { FastifyInstance } from 'fastify';
import { refuse } from '../refusal';
import type { MediaStore } from './media-store';

const USUAL_WIDTH = '800';

export function registerMediaRoutes(app: FastifyInstance, media: MediaStore): void {
  app.get<{ Params: { path: string }; Querystring: { w?: unknown } }>(
    '/media/:path',
    async ({ params, query: { w = USUAL_WIDTH } }, reply) => {
      const width =
        IMAGE_WIDTHS.find(allowed => String(allowed) === w) ??
        refuse('invalid_request', `w must be one of ${IMAGE_WIDTHS.join(', ')}.`);
      const webp =
        (await media.render(params.path, width)) ?? refuse('not_found', 'No such picture.');
      return reply
        .type('image/webp')
        .header('cache-control', 'public, max-age=31536000, immutable')
        .send(webp);
    },
  );
}
