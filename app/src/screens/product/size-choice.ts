import {
  findSizeRow,
  sizeGuide,
  sizeValue,
  type Gender,
  type Person,
  type SizeRow,
  type SizeSystem,
  type Variant,
} from '@shop/contract';

export interface SavedFit {
  person: Person;
  variant: Variant;
}

/** Each saved person's size among these, in stock if one of theirs is. */
export function savedFits(people: readonly Person[], variants: readonly Variant[]): SavedFit[] {
  return people.flatMap(person => {
    const theirs = variants.filter(variant => person.sizes.includes(sizeValue(variant)));
    const variant = theirs.find(({ available }) => available > 0) ?? theirs[0];
    return variant ? [{ person, variant }] : [];
  });
}

/** The size to start with: the only one, or that of the one person it can be meant for. */
export function suggestedVariant(
  variants: readonly Variant[],
  fits: readonly SavedFit[],
  personId: string | null,
): Variant | undefined {
  if (variants.length === 1) return variants[0];
  const meant =
    fits.find(({ person }) => person.id === personId) ?? (fits.length === 1 ? fits[0] : undefined);
  return meant?.variant;
}

export function guideRowOf(
  { sizeScale, size }: Variant,
  gender: Gender,
  regionSystem: SizeSystem,
): SizeRow | undefined {
  return findSizeRow(sizeGuide(sizeScale, gender), size, regionSystem);
}
