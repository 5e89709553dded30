import { readFile } from 'node:fs/promises';
import type { ImportOptions, ImportReport } from '@shop/contract';
import { OperatorError } from '../../operator-error';
import type { Task } from './task';

export interface ImportInput extends ImportOptions {
  file: string;
  region: string;
  images?: string;
}

export const importTask: Task<ImportInput, ImportReport> = {
  name: 'import',
  async run(shop, { file, images, ...options }, { report }) {
    const region = shop.regions.get(options.region);
    const { importCatalogue } = await import('../../modules/import/import-catalogue');
    const { filesIn } = await import('../../modules/import/picture-store');
    const sheet = await readFile(file).catch(({ code }: NodeJS.ErrnoException) => {
      throw new OperatorError(`${file} cannot be opened (${code}).`);
    });
    const files = images ? await filesIn(images) : undefined;
    return importCatalogue(shop, { ...options, region, sheet, files, report });
  },
};

export const exportTask: Task<{ region: string }, null> = {
  name: 'export',
  async run(shop, { region }, { print }) {
    const { exportCatalogue } = await import('../../modules/import/export-catalogue');
    for await (const text of exportCatalogue(shop.db, shop.regions.get(region))) await print(text);
    return null;
  },
};
