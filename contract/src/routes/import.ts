import { importOptionsSchema, importReportSchema } from '../schemas/import';
import type { RouteTable } from './route-spec';

const access = ['merchandiser'] as const;
const produces = 'text/csv; charset=utf-8';

export const importRoutes = {
  'POST /staff/import': {
    summary:
      'Import a catalogue, sent as the multipart file `sheet`; other files are its pictures. With any error, nothing changes',
    access,
    query: importOptionsSchema,
    response: importReportSchema,
  },
  'GET /staff/import/template': { summary: 'An example of the catalogue sheet', access, produces },
  'GET /staff/export': { summary: "The region's catalogue as a sheet", access, produces },
} as const satisfies RouteTable;
