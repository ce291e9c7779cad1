export interface Clock {
  /** Milliseconds since the epoch. */
  getTime: () => number;
  /** Resolves after `delayMs`, or as soon as `signal` aborts. */
  wait: (delayMs: number, signal: AbortSignal) => Promise<void>;
}

export function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWait, delayMs);
    function finishWait(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWait);
      resolve();
    }
    signal.addEventListener('abort', finishWait);
    if (signal.aborted) finishWait();
  });
}

export function createSystemClock(): Clock {
  return { getTime: () => Date.now(), wait: waitForDelay };
}
