import type { ServerResponse } from 'node:http';
import { finished } from 'node:stream';
import type { Logger } from 'pino';
import type { Session } from '../auth/sessions';
import { ProblemError } from '../http/problems';
import { ChangeBatcher, CLIENT_SPACING_MS } from './ChangeBatcher';
import { ChangeListener } from './ChangeListener';
import { EventStream } from './EventStream';
import type { Change } from './schemas';
import { StreamRegistry } from './StreamRegistry';

export const HEARTBEAT_INTERVAL_MS = 20_000;

/** Delivers the database's change notifications to this instance's event streams, without any SQL. */
export class EventHub {
  private readonly registry = new StreamRegistry();
  // A month-end run writes to an estate's properties in any order and in any number of transactions.
  private readonly propertyBatcher = new ChangeBatcher({ debounceMs: 1_000, maxWaitMs: 30_000 });
  private readonly defaultBatcher = new ChangeBatcher({ debounceMs: 100, maxWaitMs: 2_000 });
  private readonly heartbeatTimer = setInterval(() => this.sendHeartbeats(), HEARTBEAT_INTERVAL_MS).unref();
  private readonly listener: ChangeListener;
  private isClosed = false;

  constructor(databaseUrl: string, logger: Logger) {
    this.listener = new ChangeListener({
      databaseUrl,
      logger,
      onChange: (change) => this.routeChange(change),
      // A stream that is already open may have missed any change, the end of its own session included.
      onConnect: () => this.closeAllStreams(),
    });
  }

  async openStream(session: Session, response: ServerResponse): Promise<EventStream> {
    this.assertOpen();
    await this.listener.start();
    this.assertOpen();

    const stream = new EventStream(session, response);
    this.registry.add(stream);
    finished(response, () => this.registry.remove(stream));
    return stream;
  }

  /** Ends every stream and refuses new ones. */
  async close(): Promise<void> {
    this.isClosed = true;
    clearInterval(this.heartbeatTimer);
    this.closeAllStreams();
    await this.listener.stop();
  }

  private assertOpen(): void {
    if (this.isClosed) throw new ProblemError('service_unavailable');
  }

  private routeChange({ topic, ...audience }: Change): void {
    const streams = this.registry.findByAudience(audience);
    const { residentId, propertyId, estateId } = audience;

    if (topic === 'access') streams.forEach((stream) => stream.close());
    else if (estateId && propertyId) this.propertyBatcher.add(estateId, topic, streams);
    else if (streams.length > 0) this.defaultBatcher.add(`${estateId}:${residentId}`, topic, streams);
  }

  private sendHeartbeats(): void {
    this.registry.listAll().forEach((stream) => stream.sendHeartbeat());
  }

  private closeAllStreams(): void {
    this.registry.listAll().forEach((stream, index) => stream.close(index * CLIENT_SPACING_MS));
  }
}
