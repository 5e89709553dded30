import { anyOf, Postings, type Bits } from './bits';

/** What filters know of a variant on offer. */
export interface Unit {
  /** Null when it is sold out, so that it matches no size. */
  size: string | null;
  family: string | null;
  colourwayId: string;
  priceMinor: number;
  reduced: boolean;
}

const ANY = '*';
const UNFILTERED = [ANY];

/** Products by pair of size and colour, so that the two always hold on the same variant. */
export class UnitPostings {
  private readonly bySize = new Map<string, Postings>();

  mark({ size, family }: Unit, slot: number, has: boolean): void {
    for (const key of size ? [ANY, size] : UNFILTERED) {
      const byFamily = this.bySize.get(key) ?? new Postings();
      this.bySize.set(key, byFamily);
      byFamily.mark(ANY, slot, has);
      if (family) byFamily.mark(family, slot, has);
    }
  }

  /** The products with a unit in one of these sizes and one of these families. */
  holders(sizes: readonly string[] = UNFILTERED, families: readonly string[] = UNFILTERED): Bits {
    const sets: Bits[] = [];
    for (const size of sizes) {
      const byFamily = this.bySize.get(size);
      if (byFamily) for (const family of families) sets.push(byFamily.get(family));
    }
    return anyOf(sets);
  }
}
