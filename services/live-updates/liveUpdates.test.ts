import { IDLE_TIMEOUT_MS } from './eventStream';
import { runLiveUpdates } from './liveUpdates';

/** One response of a stand-in server. Like a real one, it fails when its request is aborted. */
class FakeEventResponse {
  private readonly stream = new TransformStream<Uint8Array, Uint8Array>();
  private readonly writer = this.stream.writable.getWriter();
  readonly body = this.stream.readable;
  readonly status = 200;
  readonly ok = true;

  constructor(readonly signal: AbortSignal) {
    signal.addEventListener('abort', () => void this.writer.abort().catch(() => undefined));
  }

  send(text: string) {
    return this.writer.write(new TextEncoder().encode(text));
  }

  end() {
    return this.writer.close();
  }
}

let controller: AbortController;

function startLiveUpdates(respond?: () => Promise<object>) {
  const responses: FakeEventResponse[] = [];
  const requestTimes: number[] = [];
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (_url, options) => {
    requestTimes.push(Date.now());
    responses.push(new FakeEventResponse(options?.signal as AbortSignal));
    return ((await respond?.()) ?? responses.at(-1)) as Response;
  });
  const callbacks = { onConnect: jest.fn(), onChange: jest.fn() };
  const apiClient = {
    baseUrl: 'http://127.0.0.1',
    getAuthorizationHeader: () => ({ Authorization: 'Bearer token' }),
    ensureAccessToken: async () => undefined,
  };
  void runLiveUpdates({ apiClient, signal: controller.signal, ...callbacks });
  return { ...callbacks, firstResponse: responses[0] as FakeEventResponse, requestTimes };
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0, doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.spyOn(Math, 'random').mockReturnValue(1);
  controller = new AbortController();
});

afterEach(() => {
  controller.abort();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('doubles the delay between failed attempts, up to 30 s', async () => {
  const { requestTimes } = startLiveUpdates(async () => ({ ok: false, status: 503 }));

  await jest.advanceTimersByTimeAsync(100_000);

  expect(requestTimes).toEqual([0, 1_000, 3_000, 7_000, 15_000, 31_000, 61_000, 91_000]);
});

it('keeps backing off when every attempt hangs', async () => {
  const { requestTimes } = startLiveUpdates();

  await jest.advanceTimersByTimeAsync(2 * IDLE_TIMEOUT_MS + 3_000);

  expect(requestTimes).toEqual([0, IDLE_TIMEOUT_MS + 1_000, 2 * IDLE_TIMEOUT_MS + 3_000]);
});

it('reconnects when the heartbeats stop', async () => {
  const { firstResponse, requestTimes } = startLiveUpdates();
  await jest.advanceTimersByTimeAsync(20_000);
  await firstResponse.send(': heartbeat\n\n');

  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS + 1_000);

  expect(requestTimes).toEqual([0, 20_000 + IDLE_TIMEOUT_MS + 1_000]);
});

it("adds the server's retry delay to its backoff", async () => {
  const { firstResponse, requestTimes } = startLiveUpdates();

  await firstResponse.send('retry: 5000\n\n');
  await firstResponse.end();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(requestTimes).toEqual([0, 6_000]);
});

it('reports a change only after its refetchDelayMs', async () => {
  const { firstResponse, onChange } = startLiveUpdates();

  await firstResponse.send('event: change\ndata: {"topics":["levies"],"refetchDelayMs":3000}\n\n');
  await jest.advanceTimersByTimeAsync(2_999);
  const earlyCallCount = onChange.mock.calls.length;
  await jest.advanceTimersByTimeAsync(1);

  expect(earlyCallCount).toBe(0);
  expect(onChange.mock.calls).toEqual([[['levies']]]);
});

it('closes the stream and leaves no timer when it is aborted', async () => {
  const { firstResponse } = startLiveUpdates();
  await firstResponse.send('event: change\ndata: {"topics":["levies"],"refetchDelayMs":3000}\n\n');
  await jest.advanceTimersByTimeAsync(1);

  controller.abort();
  await jest.advanceTimersByTimeAsync(1);

  expect(firstResponse.signal.aborted).toBe(true);
  expect(jest.getTimerCount()).toBe(0);
});
