export interface Clock {
  /** Milliseconds since the epoch. */
  getTime: () => number;
  /** Resolves after `delayMs`, or as soon as `signal` aborts. */
  wait: (delayMs: number, signal: AbortSignal) => Promise<void>;
}

export function createSystemClock(): Clock {
  return {
    getTime: () => Date.now(),
    wait: (delayMs, signal) =>
      new Promise((resolve) => {
        const finishWait = (): void => {
          clearTimeout(timer);
          signal.removeEventListener('abort', finishWait);
          resolve();
        };
        const timer = setTimeout(finishWait, delayMs);
        signal.addEventListener('abort', finishWait);
      }),
  };
}
