import { appendDot, findDotAt } from '@/lock/pattern';
import { shouldLockOnResume } from '@/lock/rules';

test.each([
  ['just under 60 s', 59_999, 59_999, false],
  ['60 s', 60_000, 60_000, true],
  ['60 s of sleep, with the monotonic clock stopped', 60_000, 0, true],
  ['60 s, with the wall clock set back to hide it', 1000, 60_000, true],
  ['the wall clock went back', -1, 1000, true],
])('resuming after %s (%i ms, %i ms) locks: %s', (_title, wallTime, monotonicTime, expected) => {
  expect(shouldLockOnResume({ wallTime: 0, monotonicTime: 0 }, { wallTime, monotonicTime })).toBe(expected);
});

test.each([
  ['includes a dot that it passes over', [0], 2, [0, 1, 2]],
  ['includes the centre on a diagonal', [0], 8, [0, 4, 8]],
  ['does not repeat a passed dot that is in use', [1, 0], 2, [1, 0, 2]],
  ['passes between dots on a knight’s move', [0], 5, [0, 5]],
  ['passes no dot between the end of one row and the centre', [2], 4, [2, 4]],
  ['uses a dot once', [0, 1], 0, [0, 1]],
])('a stroke %s', (_title, pattern, dotIndex, expected) => {
  expect(appendDot(pattern, dotIndex)).toEqual(expected);
});

test('the point between two dots belongs to neither', () => {
  expect(findDotAt({ x: 1, y: 0.5 })).toBeUndefined();
});
