import fc from 'fast-check';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import { expect, test } from 'vitest';
import { Bits } from '../index/bits';
import { SlotOrder } from '../index/orders';

const ids = range(1000).map(slot => `p${(slot * 37) % 1000}`);
const anySlot = fc.nat(ids.length - 1);
const moves = fc.array(fc.tuple(anySlot, fc.option(fc.nat(5), { nil: undefined })), {
  size: 'large',
});

test('few members or many, an order finds them as a plain sort does', () => {
  const members = fc.uniqueArray(anySlot, { maxLength: 16, size: 'max' });
  const agrees = fc.property(
    moves,
    members,
    fc.nat(999),
    fc.nat(9),
    (later, chosen, from, limit) => {
      const order = new SlotOrder(ids);
      const keys = new Map([...ids.map((_, slot) => [slot, slot % 5]), ...later]);
      ids.forEach((_, slot) => order.move(slot, slot % 5));
      for (const [slot, key] of later) order.move(slot, key);
      const present = range(ids.length).filter(slot => keys.get(slot) !== undefined);
      const sorted = sortBy(
        present,
        slot => keys.get(slot),
        slot => ids[slot],
      );
      expect(order.positionsOf(new Bits(chosen), from, limit).map(at => order.slotAt(at))).toEqual(
        sorted
          .slice(from)
          .filter(slot => chosen.includes(slot))
          .slice(0, limit),
      );
    },
  );
  fc.assert(agrees, { seed: 1 });
});
