import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { ChangeBatcher } from '../../src/live-updates/ChangeBatcher';

const TIMING = { debounceMs: 1_000, maxWaitMs: 30_000 };

function createFakeStream() {
  return { sendChange: vi.fn() };
}

function addChangesWithoutStreams(batcher: ChangeBatcher, key: string, durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 10) {
    batcher.add(key, 'levies', []);
    vi.advanceTimersByTime(10);
  }
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it("sends one event for a stream's changes at both ends of a run of thousands of transactions", () => {
  const batcher = new ChangeBatcher(TIMING);
  const stream = createFakeStream();

  batcher.add('estate', 'levies', [stream]);
  addChangesWithoutStreams(batcher, 'estate', 20_000);
  batcher.add('estate', 'account', [stream]);
  vi.runAllTimers();

  expect(stream.sendChange.mock.calls).toEqual([[{ topics: ['levies', 'account'], refetchDelayMs: 0 }]]);
});

it('sends a batch after maxWaitMs while changes keep arriving', () => {
  const batcher = new ChangeBatcher(TIMING);
  const stream = createFakeStream();

  batcher.add('estate', 'account', [stream]);
  addChangesWithoutStreams(batcher, 'estate', TIMING.maxWaitMs);

  expect(stream.sendChange).toHaveBeenCalledOnce();
});

it("does not hold an estate's change for another estate's run", () => {
  const batcher = new ChangeBatcher(TIMING);
  const stream = createFakeStream();

  batcher.add('estate', 'account', [stream]);
  addChangesWithoutStreams(batcher, 'other estate', TIMING.debounceMs);

  expect(stream.sendChange).toHaveBeenCalledOnce();
});

it('gives each stream of a batch a later refetch time', () => {
  const streams = [createFakeStream(), createFakeStream(), createFakeStream()];

  new ChangeBatcher(TIMING).add('estate', 'notices', streams);
  vi.runAllTimers();

  expect(streams.map(({ sendChange }) => sendChange.mock.lastCall?.[0].refetchDelayMs)).toEqual([0, 5, 10]);
});
