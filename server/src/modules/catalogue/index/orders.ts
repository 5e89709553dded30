import type { Bits } from './bits';

/** Looking a slot up costs about as much as walking past this many. */
const STEPS_A_LOOK_UP = 128;

/** Slots by rising key, ties broken by product id. */
export class SlotOrder {
  private readonly slots: number[] = [];
  private readonly keys: number[] = [];
  private readonly keyBySlot = new Map<number, number>();

  constructor(private readonly ids: readonly string[]) {}

  slotAt(position: number): number {
    return this.slots[position] ?? 0;
  }

  keyAt(position: number): number {
    return this.keys[position] ?? 0;
  }

  /** The first position after this key and id, whether or not that product is still here. */
  positionAfter(key: number, id: string): number {
    let [low, high] = [0, this.slots.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      const gap = this.keyAt(middle) - key;
      if (gap < 0 || (gap === 0 && this.idOf(this.slotAt(middle)) <= id)) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  /** Where the first `limit` of these slots stand, from a position on. */
  positionsOf(members: Bits, from: number, limit: number): number[] {
    const count = members.size();
    if (count * STEPS_A_LOOK_UP < this.slots.length) {
      const positions = members.array().map(slot => this.positionOf(slot));
      return positions
        .filter(at => at >= from)
        .sort((a, b) => a - b)
        .slice(0, limit);
    }
    const positions: number[] = [];
    const wanted = Math.min(count, limit);
    for (let at = from; positions.length < wanted && at < this.slots.length; at++) {
      if (members.has(this.slotAt(at))) positions.push(at);
    }
    return positions;
  }

  /** Without a key the slot leaves the order. */
  move(slot: number, key: number | undefined): void {
    if (key === this.keyBySlot.get(slot)) return;
    const from = this.positionOf(slot);
    if (this.keyBySlot.delete(slot)) {
      this.slots.splice(from, 1);
      this.keys.splice(from, 1);
    }
    if (key === undefined) return;
    const to = this.positionAfter(key, this.idOf(slot));
    this.slots.splice(to, 0, slot);
    this.keys.splice(to, 0, key);
    this.keyBySlot.set(slot, key);
  }

  idOf(slot: number): string {
    return this.ids[slot] ?? '';
  }

  /** -1 for a slot that is not in this order. */
  private positionOf(slot: number): number {
    const key = this.keyBySlot.get(slot);
    return key === undefined ? -1 : this.positionAfter(key, this.idOf(slot)) - 1;
  }
}
