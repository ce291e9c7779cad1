import type { EventStream } from './EventStream';
import type { Topic } from './schemas';

/** The gap between the refetches or reconnections of consecutive clients: 200 clients a second. */
export const CLIENT_SPACING_MS = 5;

export interface BatchTiming {
  /** A batch is sent once no change has been added to it for this long. */
  debounceMs: number;
  /** It is sent after this long even if changes keep arriving. */
  maxWaitMs: number;
}

type Recipient = Pick<EventStream, 'sendChange'>;

interface Batch {
  topicsByStream: Map<Recipient, Set<Topic>>;
  deadline: number;
  timer?: NodeJS.Timeout;
}

/** Merges the changes that share a key into one event for each stream. */
export class ChangeBatcher {
  private readonly batches = new Map<string, Batch>();

  constructor(private readonly timing: BatchTiming) {}

  /** Postpones the batch even if `streams` is empty: the run that caused the change is still in progress. */
  add(key: string, topic: Topic, streams: Recipient[]): void {
    const batch: Batch = this.batches.get(key) ?? {
      topicsByStream: new Map(),
      deadline: Date.now() + this.timing.maxWaitMs,
    };
    this.batches.set(key, batch);
    for (const stream of streams) {
      batch.topicsByStream.set(stream, (batch.topicsByStream.get(stream) ?? new Set<Topic>()).add(topic));
    }

    clearTimeout(batch.timer);
    const delayMs = Math.min(this.timing.debounceMs, Math.max(batch.deadline - Date.now(), 0));
    batch.timer = setTimeout(() => this.sendBatch(key, batch), delayMs).unref();
  }

  private sendBatch(key: string, { topicsByStream }: Batch): void {
    this.batches.delete(key);
    [...topicsByStream].forEach(([stream, topics], index) => {
      stream.sendChange({ topics: [...topics], refetchDelayMs: index * CLIENT_SPACING_MS });
    });
  }
}
