import { withUploads } from '@turna/mobile/src/api/uploads/uploads';
import { expect, onTestFinished, test, vi } from 'vitest';

test('an upload may be slow, but one that stands still ends as a lost connection does', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const put = vi.fn(
    (_path, _body, { signal }) => new Promise((_, reject) => (signal.onabort = reject)),
  );
  const session = {
    http: { put },
    services: { keptFiles: { bodyOf: () => 'bytes' } },
    store: { getState: () => ({ uploads: {} }), dispatch() {} },
  };
  const failed = vi.fn();
  withUploads(session, [{ id: 'a', sizeBytes: 5 }]).catch(failed);

  for (const loaded of [1, 2, 3]) {
    await vi.advanceTimersByTimeAsync(100_000);
    put.mock.lastCall[2].onUploadProgress({ loaded });
  }
  expect(failed).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(120_000);
  expect(failed.mock.calls).toMatchObject([[{ code: 'unreachable' }]]);
});
