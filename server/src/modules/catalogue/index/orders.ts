/** Slots by rising key, ties broken by product id. */
export class SlotOrder {
  readonly slots: number[] = [];
  private readonly keys: number[] = [];

  constructor(private readonly ids: readonly string[]) {}

  keyAt(position: number): number {
    return this.keys[position] ?? 0;
  }

  /** The first position after this key and id, whether or not that product is still here. */
  positionAfter(key: number, id: string): number {
    let [low, high] = [0, this.slots.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      const gap = this.keyAt(middle) - key;
      if (gap < 0 || (gap === 0 && this.idOf(this.slots[middle] ?? 0) <= id)) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  /** Without `from` the slot enters the order, and without `to` it leaves. */
  move(slot: number, from: number | undefined, to: number | undefined): void {
    if (from === to) return;
    if (from !== undefined) {
      const position = this.positionAfter(from, this.idOf(slot)) - 1;
      this.slots.splice(position, 1);
      this.keys.splice(position, 1);
    }
    if (to !== undefined) {
      const position = this.positionAfter(to, this.idOf(slot));
      this.slots.splice(position, 0, slot);
      this.keys.splice(position, 0, to);
    }
  }

  idOf(slot: number): string {
    return this.ids[slot] ?? '';
  }
}
