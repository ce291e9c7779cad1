import type { Clock } from '@/services/device/clock';

/** Stands still until `advance` is called. */
export class FakeClock implements Clock {
  private time = Date.now();
  private readonly timers = new Set<{ dueTime: number; finishWait: () => void }>();

  getTime() {
    return this.time;
  }

  wait(delayMs: number, signal: AbortSignal) {
    return new Promise<void>((resolve) => {
      const finishWait = () => {
        this.timers.delete(timer);
        signal.removeEventListener('abort', finishWait);
        resolve();
      };
      const timer = { dueTime: this.time + delayMs, finishWait };
      this.timers.add(timer);
      signal.addEventListener('abort', finishWait);
    });
  }

  advance(durationMs: number) {
    this.time += durationMs;
    [...this.timers].filter(({ dueTime }) => dueTime <= this.time).forEach(({ finishWait }) => finishWait());
  }
}
