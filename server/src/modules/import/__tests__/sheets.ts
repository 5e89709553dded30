import { readProducts } from '../../catalogue/read-products';
import { exportCatalogue } from '../export-catalogue';
import { importCatalogue } from '../import-catalogue';

export function importSheet(t, sheet, { region = 'GB', ...options } = {}) {
  return importCatalogue(t.shop, {
    sheet: Buffer.from(sheet),
    region: t.shop.regions.get(region),
    publish: true,
    report: () => undefined,
    ...options,
  });
}

export async function stored(t, handle, region = 'GB') {
  return (await readProducts(t.shop.db, region, { handles: [handle] }))[0];
}

export async function exported(t, region = 'GB') {
  let text = '';
  for await (const part of exportCatalogue(t.shop.db, t.shop.regions.get(region))) text += part;
  return text;
}

export const variantsOf = product =>
  product.colourways.flatMap(({ name, variants }) =>
    variants.map(variant => ({ ...variant, colour: name })),
  );
