import { setImmediate as yieldToRequests } from 'node:timers/promises';
import type { ImportOptions, ImportReport, Region, WholeProduct } from '@shop/contract';
import chunk from 'lodash/chunk.js';
import countBy from 'lodash/countBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import type { Db } from '../../db/database';
import type { Shop } from '../../shop';
import { readProducts } from '../catalogue/read-products';
import { lockCatalogue, saveProducts, type SavedProduct } from '../catalogue/save-products';
import { picturesByColour } from './colourway-pictures';
import { Findings, Unreadable } from './findings';
import { mergeProduct } from './merge-product';
import { storePictures, type PictureSources } from './picture-store';
import { readCells } from './read-cells';
import { checkSkus, groupRows, readProduct, type SheetProduct } from './sheet-products';
import { readTable } from './table';

const PRODUCTS_A_BATCH = 250;

export interface ImportJob extends ImportOptions, Pick<PictureSources, 'files'> {
  sheet: Buffer;
  region: Region;
  report(step: string): void;
}

async function readSheet(
  { sheet, region }: ImportJob,
  findings: Findings,
): Promise<SheetProduct[]> {
  const products: SheetProduct[] = [];
  try {
    const groups = groupRows(readTable(await readCells(sheet), findings));
    for (const batch of chunk([...groups], PRODUCTS_A_BATCH)) {
      products.push(...batch.map(([handle, rows]) => readProduct(handle, rows, region)));
      await yieldToRequests();
    }
  } catch (error) {
    if (!(error instanceof Unreadable)) throw error;
    findings.fail(error.place, error.message);
  }
  checkSkus(products);
  return products;
}

async function mergeAll(
  trx: Db,
  sheets: SheetProduct[],
  paths: Map<string, string>,
  job: ImportJob,
): Promise<WholeProduct[]> {
  const merged: WholeProduct[] = [];
  for (const batch of chunk(sheets, PRODUCTS_A_BATCH)) {
    const stored = await readProducts(trx, job.region.code, {
      handles: batch.map(({ handle }) => handle),
    });
    const known = new Map(stored.map(product => [product.handle, product]));
    for (const sheet of batch) {
      const product = mergeProduct(
        sheet,
        known.get(sheet.handle),
        { byColour: picturesByColour(sheet), paths },
        job,
      );
      if (product) merged.push(product);
    }
  }
  return merged;
}

/** All or nothing: with any error in the report, the catalogue is as it was. */
export async function importCatalogue(shop: Shop, job: ImportJob): Promise<ImportReport> {
  const { region, report } = job;
  const findings = new Findings();
  const sheets = await readSheet(job, findings);
  const variants = sumBy(sheets, sheet => sheet.variants.length);
  report(`Read ${sheets.length} products and ${variants} variants`);

  const refs = sheets.flatMap(sheet => [...picturesByColour(sheet).values()].flat());
  const onlyChecks = job.dryRun || findings.errors.length > 0;
  const download = job.downloadImages
    ? (await import('./download-image')).imageDownloader()
    : undefined;
  const paths = await storePictures(refs, {
    ...job,
    download,
    dryRun: onlyChecks,
    media: shop.media,
    findings,
  });

  let drafts = 0;
  const saved = await shop.db.transaction().execute(async (trx): Promise<SavedProduct[]> => {
    // Held from before the reading, so that no edit made meanwhile is written over.
    await lockCatalogue(trx, region.code);
    const products = await mergeAll(trx, sheets, paths, job);
    if (findings.errors.length > 0) return [];
    drafts = products.filter(({ status }) => status === 'draft').length;
    const onProgress = (done: number): void =>
      report(`${job.dryRun ? 'Checked' : 'Saved'} ${done} of ${products.length} products`);
    const options = { region, now: shop.clock.now(), dryRun: job.dryRun, onProgress };
    return saveProducts(trx, job.stock ? { ...options, stock: 'all' } : options, products);
  });

  // A command with a process of its own has no index, and need not build one.
  if (shop.catalogue.isLoaded) await shop.catalogue.refresh();

  const { created = 0, updated = 0, unchanged = 0 } = countBy(saved, 'outcome');
  const [warnings = [], errors = []] = [findings.warnings, findings.errors].map(list =>
    sortBy(list, 'row', 'column'),
  );
  return {
    products: sheets.length,
    variants,
    created,
    updated,
    unchanged,
    drafts,
    warnings,
    errors,
  };
}
