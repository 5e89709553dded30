import {
  AGE_BANDS,
  COLOUR_FAMILY_IDS,
  DEFAULT_MAX_PER_ORDER,
  GENDERS,
  PRODUCT_STATUSES,
  slugOf,
} from '@shop/contract';
import { field, NULLABLE, type RecordForm, type Values } from './field-spec';

const blankVariant = (): Values => ({ size: '', stock: {}, maxPerOrder: DEFAULT_MAX_PER_ORDER });

/** A further colourway starts with the sizes of the one before it. */
function blankColourway(last?: Values): Values {
  const sizes = (last?.variants ?? [{ size: '' }]) as Values[];
  return {
    name: '',
    imagePaths: [],
    variants: sizes.map(({ size }) => ({ ...blankVariant(), size })),
  };
}

const variantFields = [
  field('size'),
  field('sku'),
  field('stock', 'stock'),
  field('ownPrice', 'money', { path: 'priceMinor', nullable: true }),
  field('maxPerOrder', 'count'),
];

const colourwayFields = [
  field('colour', 'line', { path: 'name' }),
  field('family', 'choice', { options: COLOUR_FAMILY_IDS, nullable: true }),
  field('imagePaths', 'pictures'),
  field('alt'),
  field('variants', 'group', { fields: variantFields, blank: blankVariant }),
];

export const productForm: RecordForm = {
  fields: [
    field('title'),
    field('priceMinor', 'money'),
    field('reduction', 'section', {
      fields: [
        field('reducedPrice', 'money', { path: 'priceMinor' }),
        field('startsAt', 'start'),
        field('endsAt', 'end'),
      ],
    }),
    field('status', 'choice', { options: PRODUCT_STATUSES }),
    field('liveAt', 'start', NULLABLE),
    field('memberExclusive', 'switch'),
    field('colourways', 'group', { fields: colourwayFields, blank: blankColourway }),
    field('placement', 'heading'),
    field('gender', 'choice', { options: GENDERS }),
    field('ageBands', 'choices', { options: AGE_BANDS, shown: ({ gender }) => gender === 'kids' }),
    field('category', 'trail'),
    field('sportTags', 'words'),
    field('interestIds', 'records', { of: 'interests' }),
    field('handle'),
    field('details', 'heading'),
    ...(['description', 'materials', 'fit', 'manufacturer', 'safety'] as const).map(name =>
      field(name, 'prose'),
    ),
  ],
  blank: () => ({ status: 'draft', gender: 'unisex', colourways: [blankColourway()] }),
  complete: values => ({ ...values, handle: values.handle || slugOf(String(values.title ?? '')) }),
};
