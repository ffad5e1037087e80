import { expect, onTestFinished, test, vi } from 'vitest';
import { mapInTurns } from '../../src/core/turns.js';

test('other work gets in between the items of a slow list, which keep their order', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => vi.useRealTimers());
  let served = false;
  setImmediate(() => (served = true));

  const results = await mapInTurns(['a', 'b'], (item) => {
    vi.advanceTimersByTime(100);
    return [item, served];
  });
  expect(results).toEqual([
    ['a', false],
    ['b', true],
  ]);
});
