import { randomUUID } from 'node:crypto';
import { apiAs, demoStaff } from './shop-api';

/** A product of the test's own in GB, in sizes S and M, so that no other test moves its stock. */
export async function newProduct({ price = '60.00', stock = 5, membersOnly = false } = {}) {
  const word = `x${randomUUID().slice(0, 8)}`;
  const rows = ['S', 'M'].map(
    size => `Tee ${word},men,Tees,Navy,${size},${price},${stock},${membersOnly}`,
  );
  const body = new FormData();
  const header = 'Title,Gender,Category,Colour,Size,Price,Stock,Members only';
  body.append('sheet', new Blob([[header, ...rows].join('\n')]), 'sheet.csv');
  const { token } = await demoStaff('merchandiser');
  await fetch(`${process.env.E2E_URL}/api/v1/staff/import?publish=true`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}` },
    body,
  });
  return findProduct(word);
}

/** The whole product that a search finds first. */
export async function findProduct(words: string, region = 'GB') {
  const api = apiAs();
  const { items } = await api(`GET /products?region=${region}&q=${encodeURIComponent(words)}`);
  return api(`GET /products/${items[0].id}`);
}

export async function unitsLeft({ id, productId }) {
  const { variants } = await apiAs()(`GET /products/${productId}`);
  return variants.find(variant => variant.id === id).available;
}
