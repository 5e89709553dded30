import { defineWording } from '../i18n';
import de from './de/address.json';
import en from './en/address.json';

export const useAddressText = defineWording('address', en, de);

/** A country without a name here shows as its code. */
export function countryName(code: string): string {
  return code in en.country ? useAddressText.t(`country.${code as keyof typeof en.country}`) : code;
}
