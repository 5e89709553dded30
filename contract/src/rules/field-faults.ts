/** Why a well-formed value is refused on a staff form. The app words each by its key. */
export const FIELD_FAULTS = {
  endsTooSoon: 'Must be after the start',
  earlyTooLate: 'Must be before the start',
  notReduced: 'Must be below the price',
  notASlug: 'Use small letters, digits and hyphens',
  notACode: 'Use letters, digits and hyphens',
  noWord: 'Must hold a letter or a digit',
  handleTaken: 'Another product has this handle',
  taken: 'Is used by another record',
  fixed: 'Cannot be changed',
  notInRegion: 'Must exist in this region',
  noPicture: 'Must be a picture uploaded to this shop',
  voucherValue: 'A voucher needs a value, and an experience has none',
  needsStore: 'An associate needs a store',
  belowRegistered: 'Must cover those who have registered',
  belowReserved: 'Must cover the units that orders have reserved',
  stockUnseen: 'Must be sent with the stock of an existing variant',
  sizeTwice: 'This colourway has this size already',
  unknownZone: 'Must be a time zone such as Europe/London',
  unknownCurrency: 'Must be a currency such as GBP',
  unknownCountry: 'Must be two-letter country codes',
  unknownMethod: 'Must be methods that this shop can take',
  currencyInUse: 'Cannot change once the region has prices or orders',
} as const;

export type FieldFault = keyof typeof FIELD_FAULTS;
