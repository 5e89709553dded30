import {
  COLOUR_FAMILY_IDS,
  DROP_ACCESS,
  EVENT_KINDS,
  INTEREST_KINDS,
  LANGUAGES,
  REWARD_KINDS,
  SIZE_SYSTEMS,
  slugOf,
  STAFF_ROLES,
  STORY_KINDS,
  type RecordKind,
} from '@shop/contract';
import { field, NULLABLE, type RecordForm, type Values } from './field-spec';
import { productForm } from './product-form';

const title = field('title');
const startsAt = field('startsAt', 'start');
const productIds = field('productIds', 'records', { of: 'products' });
const position = [field('lat', 'coordinate'), field('lng', 'coordinate')];

const isEarly = ({ access }: Values): boolean => access === 'membersEarly';
const isVoucher = ({ kind }: Values): boolean => kind === 'voucher';
const isAssociate = ({ roles }: Values): boolean => (roles as string[]).includes('associate');

/** Each kind's form. What makes a value valid is in the contract, which the server uses too. */
export const FORMS: Record<RecordKind, RecordForm> = {
  products: productForm,
  collections: {
    fields: [
      title,
      field('season'),
      startsAt,
      field('endsAt', 'end'),
      field('heroPath', 'picture'),
      field('copy', 'prose'),
      field('slug'),
      productIds,
    ],
    blank: ({ now }) => ({ startsAt: now, productIds: [] }),
    complete: values => ({ ...values, slug: values.slug || slugOf(String(values.title ?? '')) }),
    previewed: true,
  },
  drops: {
    fields: [
      field('productId', 'record', { of: 'products', fixed: true }),
      field('access', 'choice', { options: DROP_ACCESS }),
      field('memberEarlyAt', 'start', { shown: isEarly }),
      startsAt,
      field('endsAt', 'end', NULLABLE),
      field('collectionId', 'record', { of: 'collections', nullable: true }),
      field('limitPerCustomer', 'count'),
      field('appOnly', 'switch'),
    ],
    blank: () => ({ access: 'all', limitPerCustomer: 1 }),
    complete: values => (isEarly(values) ? values : { ...values, memberEarlyAt: null }),
  },
  promotions: {
    fields: [
      field('code'),
      field('percentOff', 'count'),
      field('validFrom', 'start'),
      field('validTo', 'end', NULLABLE),
      field('minSubtotalMinor', 'money'),
      field('totalLimit', 'count', NULLABLE),
      field('perCustomerLimit', 'count', NULLABLE),
      field('membersOnly', 'switch'),
      field('appOnly', 'switch'),
      field('includesDrops', 'switch'),
    ],
    blank: ({ now }) => ({ validFrom: now, minSubtotalMinor: 0 }),
  },
  rewards: {
    fields: [
      title,
      field('kind', 'choice', { options: REWARD_KINDS }),
      field('costPoints', 'count'),
      field('valueMinor', 'money', { shown: isVoucher }),
      field('summary', 'prose', { path: 'description' }),
    ],
    blank: () => ({ kind: 'voucher', description: '' }),
    complete: values => (isVoucher(values) ? values : { ...values, valueMinor: null }),
  },
  colours: {
    fields: [
      field('colour', 'line', { path: 'name' }),
      field('family', 'choice', { options: COLOUR_FAMILY_IDS }),
    ],
    blank: () => ({}),
  },
  stories: {
    fields: [
      title,
      field('kind', 'choice', { options: STORY_KINDS }),
      field('summary', 'prose'),
      field('body', 'prose'),
      field('mediaPaths', 'pictures'),
      field('status', 'choice', { options: ['draft', 'published'] }),
      field('publishedAt', 'start'),
      field('interestIds', 'records', { of: 'interests' }),
      productIds,
    ],
    blank: ({ now }) => ({
      status: 'draft',
      publishedAt: now,
      summary: '',
      body: '',
      mediaPaths: [],
      interestIds: [],
      productIds: [],
    }),
    previewed: true,
  },
  events: {
    fields: [
      title,
      field('kind', 'choice', { options: EVENT_KINDS }),
      startsAt,
      field('endsAt', 'end'),
      field('capacity', 'count'),
      field('city'),
      field('venue'),
      ...position,
      field('imagePath', 'picture'),
      field('description', 'prose'),
    ],
    blank: () => ({ description: '', imagePath: null }),
  },
  interests: {
    fields: [
      field('name'),
      field('kind', 'choice', { options: INTEREST_KINDS }),
      field('sportTag', 'line', NULLABLE),
    ],
    blank: () => ({ kind: 'sport', sportTag: null }),
  },
  team: {
    fields: [
      field('email', 'email', { fixed: true }),
      field('roles', 'choices', { options: STAFF_ROLES }),
      field('staffRegion', 'choice', { options: ({ regions }) => regions.map(({ code }) => code) }),
      field('storeId', 'record', { of: 'stores', shown: isAssociate }),
    ],
    blank: ({ region }) => ({ roles: [], staffRegion: region.code }),
    complete: values => (isAssociate(values) ? values : { ...values, storeId: null }),
  },
  stores: {
    fields: [
      field('name'),
      field('address'),
      field('city'),
      ...position,
      field('hours'),
      field('open', 'switch'),
    ],
    blank: () => ({ open: true }),
  },
  regions: {
    fields: [
      field('name'),
      field('regionCode', 'line', { path: 'code', fixed: true }),
      field('countries', 'words'),
      field('currency'),
      field('timeZone'),
      field('language', 'choice', { options: LANGUAGES }),
      field('sizeSystem', 'choice', { options: SIZE_SYSTEMS }),
      field('selling', 'heading'),
      field('taxRateBps', 'percent'),
      field('paymentMethods', 'words'),
      field('deliveryFeeMinor', 'money'),
      field('freeDeliveryFromMinor', 'money'),
      field('orderCutOff'),
      field('deliveryWorkingDays', 'count'),
      field('guestReturnFeeMinor', 'money'),
      field('welcomeBonusPoints', 'count'),
      field('offersWithdrawal', 'switch'),
      field('seller', 'heading'),
      field('name', 'line', { path: 'seller.name' }),
      field('address', 'line', { path: 'seller.address' }),
      field('email', 'email', { path: 'seller.email' }),
      field('taxNumber', 'line', { path: 'seller.taxNumber' }),
    ],
    blank: ({ region }) => ({ ...region, name: '', code: '', countries: [] }),
  },
};
