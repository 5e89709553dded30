import sharp from 'sharp';
import { REGION_DEFAULTS } from '../../regions/defaults';
import { newId } from '../../../ids';
import { addProduct, productInput } from '../../../testing/test-products';

const span = { startsAt: '2031-03-01T09:00:00Z', endsAt: '2031-04-01T09:00:00Z' };
const place = { city: 'Leeds', lat: 53.8, lng: -1.55 };
let regionsMade = 0;

/** For each kind, a body that is valid in GB and unlike any made before. */
export const samples = {
  products: () => productInput(),
  collections: () => ({ slug: `s-${newId()}`, title: 'Spring', productIds: [], ...span }),
  drops: async t => ({ productId: (await addProduct(t)).id, ...span }),
  promotions: () => ({ code: newId(), percentOff: 10, validFrom: span.startsAt }),
  rewards: () => ({
    title: '£5 off',
    description: '',
    kind: 'voucher',
    costPoints: 400,
    valueMinor: 500,
  }),
  colours: () => ({ name: `Dusk ${newId()}`, family: 'purple' }),
  stories: () => ({
    kind: 'coaching',
    title: 'Hill repeats',
    summary: '',
    body: 'Go up.',
    mediaPaths: [],
    interestIds: [],
    productIds: [],
    status: 'published',
    publishedAt: span.startsAt,
  }),
  events: () => ({
    title: 'Track night',
    kind: 'workout',
    description: '',
    imagePath: null,
    venue: 'The track',
    capacity: 2,
    ...place,
    ...span,
  }),
  interests: () => ({ kind: 'sport', name: 'Padel', sportTag: 'Padel' }),
  team: () => ({ email: `${newId()}@example.com`, roles: ['editor'], staffRegion: 'GB' }),
  stores: () => ({ name: 'Leeds Briggate', address: '1 Briggate', hours: '9 to 6', ...place }),
  regions: () => ({
    ...REGION_DEFAULTS,
    code: `FR${String.fromCharCode(65 + regionsMade++)}`,
    name: 'France',
    countries: ['FR'],
    currency: 'EUR',
    timeZone: 'Europe/Paris',
    paymentMethods: ['card'],
    seller: {
      name: 'Shop SARL',
      address: '1 rue Haute, Paris',
      email: 'fr@example.com',
      taxNumber: '',
    },
  }),
};

export const photo = (width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .withExif({ IFD0: { Copyright: 'secret place' } })
    .jpeg()
    .toBuffer();

export async function asUpload(bytes) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), 'photo.jpg');
  const encoded = new Response(form);
  return {
    headers: { 'content-type': encoded.headers.get('content-type') },
    body: Buffer.from(await encoded.arrayBuffer()),
  };
}

/** The fields that a refusal blames. */
export const blamed = ({ body }) => body.fields?.map(({ path }) => path);

export const change = (client, kind, record, changes = {}) =>
  client.send(`PUT /staff/${kind}/:id`, {
    params: { id: record.id },
    body: { ...record, ...changes },
  });
