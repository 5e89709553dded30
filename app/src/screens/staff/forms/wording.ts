import { COLOUR_FAMILIES, type ColourFamily, type Language, type StaffRow } from '@shop/contract';
import { i18n, type TextKey } from '../../../i18n';
import type { Formats } from '../../../i18n/formats';
import { useStaffText, type StaffWords } from '../../../translations/staff';

/** Wording whose key is known only while running, or `otherwise` when there is none. */
export function wordIfAny(key: string, otherwise = ''): string {
  return i18n.exists(key, { ns: 'staff' }) ? useStaffText.t(key as TextKey<StaffWords>) : otherwise;
}

export function optionLabel(value: string): string {
  return (
    COLOUR_FAMILIES[value as ColourFamily]?.[i18n.language as Language] ??
    wordIfAny(`options.${value}`, value)
  );
}

export function rowDetail(
  { tags, detail, startsAt, amountMinor }: StaffRow,
  format: Formats,
): string {
  const when = startsAt && `${format.date(startsAt)}, ${format.time(startsAt)}`;
  return [...tags.map(optionLabel), amountMinor !== null && format.money(amountMinor), detail, when]
    .filter(Boolean)
    .join(' · ');
}
