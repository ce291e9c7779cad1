import { expect, inject, it, onTestFinished, vi } from 'vitest';
import { isDatabaseUnavailable } from '../../src/database/errors';
import { ChangeListener } from '../../src/live-updates/ChangeListener';
import { createLogger } from '../../src/logger';

function createListener() {
  const callbacks = { onChange: () => undefined, onConnect: () => undefined };
  const listener = new ChangeListener({
    databaseUrl: inject('databaseUrl'),
    logger: createLogger('silent'),
    ...callbacks,
  });
  onTestFinished(() => listener.stop());
  return listener;
}

// A request for /events awaits start(), and shutdown awaits that request.
it('settles start() when it is stopped while connecting', async () => {
  const listener = createListener();
  const listening = listener.start();

  await listener.stop();

  await expect(listening).resolves.toBeUndefined();
});

it('reports the database as unavailable when connecting times out', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const listening = createListener().start();

  vi.runOnlyPendingTimers();

  await expect(listening).rejects.toSatisfy(isDatabaseUnavailable);
});
