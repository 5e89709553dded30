import { Readable } from 'node:stream';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Route } from '../../http/route';
import { refuse } from '../../refusal';
import type { Shop } from '../../shop';

const MOST_UPLOAD_BYTES = 200 * 1024 * 1024;
const MOST_FILES = 2000;

/** The part named `sheet`, and every other file as a picture by its name. */
async function readUpload(request: FastifyRequest) {
  const files = new Map<string, () => Promise<Buffer>>();
  let sheet: Buffer | undefined;
  let total = 0;
  for await (const part of request.files({
    limits: { fileSize: MOST_UPLOAD_BYTES, files: MOST_FILES, parts: MOST_FILES },
  })) {
    const bytes = await part.toBuffer();
    total += bytes.length;
    if (total > MOST_UPLOAD_BYTES)
      refuse('too_large', 'An upload may be 200 MB in all. Import more with the `import` command.');
    if (part.fieldname === 'sheet') sheet = bytes;
    else files.set(part.filename.normalize().toLowerCase(), () => Promise.resolve(bytes));
  }
  return {
    sheet:
      sheet ?? refuse('invalid_request', 'sheet: Send the CSV or XLSX file as the part "sheet".'),
    files: files.size > 0 ? files : undefined,
  };
}

function asDownload(reply: FastifyReply, name: string): void {
  reply.header('content-disposition', `attachment; filename="${name}.csv"`);
}

// The readers and writers are loaded on first use: most processes never need them.
export function importRoutes(route: Route, shop: Shop): void {
  route('POST /staff/import', async ({ caller: { region }, query, request }) => {
    const upload = await readUpload(request);
    const { importCatalogue } = await import('./import-catalogue');
    return importCatalogue(shop, { ...query, ...upload, region, report: () => undefined });
  });

  route('GET /staff/export', async ({ caller: { region }, reply }) => {
    const { exportCatalogue } = await import('./export-catalogue');
    asDownload(reply, `catalogue-${region.code}`);
    return Readable.from(exportCatalogue(shop.db, region));
  });

  route('GET /staff/import/template', async ({ caller: { region }, reply }) => {
    asDownload(reply, 'catalogue-template');
    return (await import('./export-catalogue')).templateCsv(region);
  });
}
