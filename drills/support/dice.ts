import { hash } from 'node:crypto';

/** Chance that repeats for a seed. */
export class Dice {
  private throws = 0;

  constructor(private readonly seed: number | string) {}

  /** From 0 up to, but not including, `limit`. */
  below(limit: number): number {
    return hash('md5', `${this.seed} ${this.throws++}`, 'buffer').readUInt32BE() % limit;
  }

  oneIn(odds: number): boolean {
    return this.below(odds) === 0;
  }

  pick<T>(choices: readonly T[]): T {
    return choices[this.below(choices.length)] as T;
  }

  some<T>(choices: readonly T[], count: number): T[] {
    const picked = new Set<T>();
    while (picked.size < count) picked.add(this.pick(choices));
    return [...picked];
  }
}
