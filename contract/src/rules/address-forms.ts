export type AddressField = 'name' | 'line1' | 'line2' | 'city' | 'state' | 'postcode';

interface PostcodeRule {
  /** Matched against capitals and digits alone; its groups are joined by `separator`. */
  pattern: RegExp;
  separator?: string;
  example: string;
  digitsOnly: boolean;
}

/** How one country writes an address. The labels are keys that the app translates. */
export interface AddressForm {
  /** In the order in which people there fill them in. */
  fields: readonly AddressField[];
  postcodeLabel: 'postcode' | 'zip' | 'postalCode' | 'eircode';
  stateLabel: 'state' | 'province' | 'prefecture';
  postcodeRequired: boolean;
  postcode?: PostcodeRule;
}

const CITY_FIRST = ['name', 'line1', 'line2', 'city', 'postcode'] as const;
const POSTCODE_FIRST = ['name', 'line1', 'line2', 'postcode', 'city'] as const;
const WITH_STATE = ['name', 'line1', 'line2', 'city', 'state', 'postcode'] as const;
const LARGEST_FIRST = ['name', 'postcode', 'state', 'city', 'line1', 'line2'] as const;

const ANY_COUNTRY: AddressForm = {
  fields: WITH_STATE,
  postcodeLabel: 'postalCode',
  stateLabel: 'state',
  postcodeRequired: false,
};

function form(
  fields: AddressForm['fields'],
  pattern: RegExp,
  example: string,
  differences: Partial<AddressForm> & { separator?: string } = {},
): AddressForm {
  const { separator = /[ -]/.exec(example)?.[0], ...rest } = differences;
  const postcode = { pattern, separator, example, digitsOnly: !/[A-Z]/.test(example) };
  return { ...ANY_COUNTRY, fields, postcode, postcodeRequired: true, ...rest };
}

const FOUR_DIGITS = /^(\d{4})$/;
const FIVE_DIGITS = /^(\d{5})$/;

const FORMS: Record<string, AddressForm> = {
  AT: form(POSTCODE_FIRST, FOUR_DIGITS, '1010'),
  AU: form(WITH_STATE, FOUR_DIGITS, '2000', { postcodeLabel: 'postcode' }),
  BE: form(POSTCODE_FIRST, FOUR_DIGITS, '1000'),
  CA: form(WITH_STATE, /^([A-Z]\d[A-Z])(\d[A-Z]\d)$/, 'M5V 2T6', { stateLabel: 'province' }),
  CH: form(POSTCODE_FIRST, FOUR_DIGITS, '8001'),
  DE: form(POSTCODE_FIRST, FIVE_DIGITS, '10115'),
  DK: form(POSTCODE_FIRST, FOUR_DIGITS, '1050'),
  ES: form(POSTCODE_FIRST, FIVE_DIGITS, '28013'),
  FI: form(POSTCODE_FIRST, FIVE_DIGITS, '00100'),
  FR: form(POSTCODE_FIRST, FIVE_DIGITS, '75001'),
  GB: form(CITY_FIRST, /^([A-Z]{1,2}\d[A-Z\d]?|GIR)(\d[A-Z]{2})$/, 'N1 9GU', {
    postcodeLabel: 'postcode',
  }),
  IE: form(CITY_FIRST, /^([A-Z]\d[\dW])([A-Z\d]{4})$/, 'D02 X285', {
    postcodeLabel: 'eircode',
    postcodeRequired: false,
  }),
  IT: form(POSTCODE_FIRST, FIVE_DIGITS, '00184'),
  JP: form(LARGEST_FIRST, /^(\d{3})(\d{4})$/, '150-0001', { stateLabel: 'prefecture' }),
  NL: form(POSTCODE_FIRST, /^(\d{4})([A-Z]{2})$/, '1012 AB'),
  NO: form(POSTCODE_FIRST, FOUR_DIGITS, '0150'),
  NZ: form(CITY_FIRST, FOUR_DIGITS, '6011', { postcodeLabel: 'postcode' }),
  PL: form(POSTCODE_FIRST, /^(\d{2})(\d{3})$/, '00-950'),
  PT: form(POSTCODE_FIRST, /^(\d{4})(\d{3})$/, '1100-148'),
  SE: form(POSTCODE_FIRST, /^(\d{3})(\d{2})$/, '111 22'),
  US: form(WITH_STATE, /^(\d{5})(\d{4})?$/, '10001', { postcodeLabel: 'zip', separator: '-' }),
};

export function addressFormOf(country: string): AddressForm {
  return FORMS[country] ?? ANY_COUNTRY;
}

/** The postcode as its country writes it, or null when it is none of that country's. */
export function tidyPostcode(typed: string, country: string): string | null {
  const { postcode: rule, postcodeRequired } = addressFormOf(country);
  // Japanese keyboards give full-width digits and a long-vowel mark for the dash.
  const plain = typed.normalize('NFKC').trim().toUpperCase();
  if (plain === '') return postcodeRequired ? null : '';
  if (!rule) return /^[A-Z\d][A-Z\d -]*$/.test(plain) ? plain : null;
  const parts = rule.pattern.exec(plain.replace(/[\s\-‐–−ー〒]/g, ''));
  return parts && parts.slice(1).filter(Boolean).join(rule.separator);
}

interface WrittenAddress extends Partial<Record<AddressField, string | null>> {
  country: string;
}

/** The lines of an envelope, without the country. */
export function addressLines(address: WrittenAddress): string[] {
  const { name, line1, line2, city, state, postcode, country } = address;
  const { fields } = addressFormOf(country);
  const place = fields === POSTCODE_FIRST ? [postcode, city, state] : [city, state, postcode];
  return [name, line1, line2, place.filter(Boolean).join(' ')].filter((line): line is string =>
    Boolean(line),
  );
}
