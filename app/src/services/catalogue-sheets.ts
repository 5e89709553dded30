import type { ImportOptions, ImportReport } from '@shop/contract';
import { api } from './api';
import type { PickedFile } from './device/pick-images';
import { showStaffChange } from './staff';

export interface ImportChoices extends Omit<ImportOptions, 'dryRun'> {
  sheet?: PickedFile;
  pictures: PickedFile[];
}

export async function importCatalogue(
  { sheet, pictures, gender, ...flags }: ImportChoices,
  dryRun: boolean,
): Promise<ImportReport> {
  const form = new FormData();
  if (sheet) form.append('sheet', sheet.file);
  for (const { file } of pictures) form.append('picture', file);
  const switches = Object.fromEntries(
    Object.entries({ ...flags, dryRun }).map(([name, on]) => [name, String(on)]),
  );
  const report = await api('POST /staff/import', {
    form,
    query: { ...switches, gender },
    timeout: 0,
  });
  if (!dryRun) showStaffChange();
  return report;
}

export type SheetRoute = 'GET /staff/export' | 'GET /staff/import/template';

/** As bytes, so that the mark by which spreadsheets know UTF-8 is kept. */
export async function readSheet(route: SheetRoute): Promise<Blob> {
  return (await api(route, { responseType: 'blob', timeout: 0 })) as unknown as Blob;
}
