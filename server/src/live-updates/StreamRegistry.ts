import type { EventStream } from './EventStream';
import type { Audience } from './schemas';

/** From the narrowest audience to the widest. */
const AUDIENCE_FIELDS = ['sessionId', 'residentId', 'propertyId', 'estateId'] as const;

function getIndexKeys(audience: Audience): string[] {
  return AUDIENCE_FIELDS.flatMap((field) => (audience[field] ? [`${field}:${audience[field]}`] : []));
}

function getStreamKeys({ session }: EventStream): string[] {
  return [{ sessionId: session.id, residentId: session.residentId }, ...session.occupancies].flatMap(getIndexKeys);
}

/** The open streams of this instance, indexed by session, resident, property and estate. */
export class StreamRegistry {
  private readonly streams = new Set<EventStream>();
  private readonly streamsByKey = new Map<string, Set<EventStream>>();

  add(stream: EventStream): void {
    this.streams.add(stream);
    for (const key of getStreamKeys(stream)) {
      this.streamsByKey.set(key, (this.streamsByKey.get(key) ?? new Set<EventStream>()).add(stream));
    }
  }

  remove(stream: EventStream): void {
    this.streams.delete(stream);
    for (const key of getStreamKeys(stream)) {
      const streams = this.streamsByKey.get(key);
      streams?.delete(stream);
      if (streams?.size === 0) this.streamsByKey.delete(key);
    }
  }

  listAll(): EventStream[] {
    return [...this.streams];
  }

  /** Returns the streams that match every id of `audience`. */
  findByAudience(audience: Audience): EventStream[] {
    const [narrowestMatch, ...otherMatches] = getIndexKeys(audience).map((key) => this.streamsByKey.get(key));
    return [...(narrowestMatch ?? [])].filter((stream) => otherMatches.every((streams) => streams?.has(stream)));
  }
}
