import fc from 'fast-check';
import { expect, test } from 'vitest';
import { completeUpTo, hasGap, mergeThread } from './thread';

const numbered = (from, to) => Array.from({ length: to - from + 1 }, (_, n) => ({ seq: from + n }));

test('whatever was missed, repeated or reordered, one catch-up from the cursor completes a thread', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 12 }), { minLength: 1 }), (heard) => {
      const thread = heard.reduce((known, seq) => mergeThread(known, [{ seq }]), []);
      const [first, last] = [Math.min(...heard), Math.max(...heard)];
      expect(hasGap(thread)).toBe(new Set(heard).size < last - first + 1);
      expect(mergeThread(thread, numbered(completeUpTo(thread) + 1, 12))).toEqual(
        numbered(first, 12),
      );
    }),
  );
});

test('an empty thread has no cursor and no gap', () => {
  expect([completeUpTo([]), hasGap([])]).toEqual([undefined, false]);
});
