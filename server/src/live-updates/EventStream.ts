import type { ServerResponse } from 'node:http';
import type { Session } from '../auth/sessions';
import type { ChangeEvent } from './schemas';

/** One client's server-sent event response. Writes after it has closed are ignored. */
export class EventStream {
  constructor(
    readonly session: Session,
    private readonly response: ServerResponse,
  ) {
    response.writeHead(200, {
      'Content-Type': 'text/event-stream',
      // no-transform and X-Accel-Buffering stop a proxy from compressing or buffering the events.
      'Cache-Control': 'no-store, no-transform',
      'X-Accel-Buffering': 'no',
      // A kept-alive socket would delay shutdown after the stream has ended.
      Connection: 'close',
    });
  }

  /** Tells the client that every later change will reach it. */
  sendReady(): void {
    this.write('event: ready\ndata: {}');
  }

  sendChange(event: ChangeEvent): void {
    this.write(`event: change\ndata: ${JSON.stringify(event)}`);
  }

  sendHeartbeat(): void {
    this.write(': heartbeat');
  }

  close(reconnectDelayMs = 0): void {
    this.write(`retry: ${reconnectDelayMs}`);
    this.response.end();
  }

  private write(message: string): void {
    if (this.response.writableEnded) return;
    // A full buffer means that the client has stopped reading.
    if (!this.response.write(`${message}\n\n`)) this.response.destroy();
  }
}
