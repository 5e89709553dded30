import { z } from 'zod';
import { addressFormOf, tidyPostcode, type AddressField } from '../rules/address-forms';
import { lineOfText, optionalLine } from './common';

export const MOST_ADDRESSES = 20;

export const ADDRESS_LENGTHS: Record<AddressField, number> = {
  name: 100,
  line1: 120,
  line2: 120,
  city: 80,
  state: 60,
  postcode: 16,
};

export const addressSchema = z
  .object({
    name: lineOfText(ADDRESS_LENGTHS.name),
    line1: lineOfText(ADDRESS_LENGTHS.line1),
    line2: optionalLine(ADDRESS_LENGTHS.line2).nullish(),
    city: lineOfText(ADDRESS_LENGTHS.city),
    /** A state, province or prefecture. Never required: the postcode settles it. */
    state: optionalLine(ADDRESS_LENGTHS.state).nullish(),
    postcode: z.string().max(ADDRESS_LENGTHS.postcode),
    country: z
      .string()
      .trim()
      .toUpperCase()
      .regex(/^[A-Z]{2}$/, 'Must be a two-letter country code'),
  })
  .superRefine(({ postcode, country }, context) => {
    if (tidyPostcode(postcode, country) !== null) return;
    const example = addressFormOf(country).postcode?.example;
    const message = `Must be a postcode of ${country}${example ? `, such as ${example}` : ''}`;
    context.addIssue({ code: 'custom', path: ['postcode'], message });
  })
  .overwrite(address => ({
    ...address,
    postcode: tidyPostcode(address.postcode, address.country) ?? address.postcode,
  }));
export type Address = z.infer<typeof addressSchema>;

export const addressChangeSchema = addressSchema.safeExtend({ isDefault: z.boolean().optional() });
export type AddressChange = z.infer<typeof addressChangeSchema>;

export const savedAddressSchema = addressSchema.safeExtend({
  id: z.string(),
  memberId: z.string(),
  /** A member has one default in each country. */
  isDefault: z.boolean(),
});
export type SavedAddress = z.infer<typeof savedAddressSchema>;

export type AddressFaults = Partial<Record<AddressField, 'missing' | 'invalid'>>;

/** What the server would refuse, field by field, for a form to put into words. */
export function addressFaults(address: Address): AddressFaults {
  const faults: AddressFaults = {};
  for (const { path } of addressSchema.safeParse(address).error?.issues ?? []) {
    const field = path[0] as AddressField;
    faults[field] = address[field]?.trim() ? 'invalid' : 'missing';
  }
  return faults;
}
