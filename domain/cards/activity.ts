import orderBy from 'lodash/orderBy';
import range from 'lodash/range';
import type { Instant, StampCard, StampEvent } from '../records';
import type { RecordReader } from '../store/recordReader';

export interface CardActivity {
  /** Newest first. */
  events: StampEvent[];
  /** The highest requested `sequence` whose event is not in memory, or null if all are. */
  missingSequence: number | null;
}

/** Returns those of the card's latest `eventLimit` events that are in memory. */
export function getCardActivity(
  records: RecordReader,
  card: StampCard,
  eventLimit: number,
): CardActivity {
  const eventsBySequence = new Map(
    records.listBy('eventsByCard', card.id).map((event) => [event.sequence, event]),
  );
  const sequences = range(card.eventCount, Math.max(0, card.eventCount - eventLimit), -1);
  return {
    events: sequences.flatMap((sequence) => eventsBySequence.get(sequence) ?? []),
    missingSequence: sequences.find((sequence) => !eventsBySequence.has(sequence)) ?? null,
  };
}

export function sortEventsByLatest(events: readonly StampEvent[]): StampEvent[] {
  return orderBy(events, ['at', 'sequence', 'id'], ['desc', 'desc', 'desc']);
}

/** Lists the events of all cards from `since` on, latest first. */
export function listEventsSince(records: RecordReader, since: Instant): StampEvent[] {
  return sortEventsByLatest(records.list('stampEvents').filter((event) => event.at >= since));
}
