import {
  compareSizes,
  normaliseSize,
  parseSizeValue,
  sizeValue,
  type ScaledSize,
} from '@shop/contract';

export interface KnownSize extends ScaledSize {
  value: string;
  /** The label in the one form that every spelling of it shares. */
  plain: string;
}

const plainLabel = (label: string): string => normaliseSize(label).toLowerCase();

/** The sizes that a region has had in stock since this process started. */
export class SizeDirectory {
  private readonly byValue = new Map<string, KnownSize>();
  private sorted?: KnownSize[];

  /** Returns the size's filter value, the same string for every variant. */
  enrol({ sizeScale, size }: ScaledSize): string {
    const value = sizeValue({ sizeScale, size });
    const known = this.byValue.get(value);
    if (known) return known.value;
    this.byValue.set(value, { sizeScale, size, value, plain: plainLabel(size) });
    this.sorted = undefined;
    return value;
  }

  inOrder(): KnownSize[] {
    return (this.sorted ??= [...this.byValue.values()].sort(compareSizes));
  }

  /** The values that a filter means: one size, or a bare label's in every scale. */
  matching(asked: string): string[] {
    const { sizeScale, size } = parseSizeValue(asked);
    const plain = plainLabel(size);
    return this.inOrder()
      .filter(known => known.plain === plain && (!sizeScale || known.sizeScale === sizeScale))
      .map(known => known.value);
  }
}
