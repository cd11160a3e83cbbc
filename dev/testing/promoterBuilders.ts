import type {
  DjMatch,
  ManagedEvent,
  ManagedSlot,
  MatchedSlot,
} from '../../src/api/generated';
import {buildDjSummary, buildEventCard} from './builders';

const EVENT_ID = 'event-1';

export function buildManagedEvent(
  overrides: Partial<ManagedEvent> = {},
): ManagedEvent {
  return {
    ...buildEventCard({id: EVENT_ID}),
    saveCount: 0,
    ticketClickCount: 0,
    requestCount: 0,
    venueId: buildEventCard().venue.id,
    brandId: null,
    seriesId: null,
    flyerMediaId: null,
    source: 'promoter',
    description: '',
    priceText: null,
    minimumAge: null,
    slots: [],
    ...overrides,
  };
}

export function buildManagedSlot(state: ManagedSlot['state']): ManagedSlot {
  return {
    id: 'slot-1',
    eventId: EVENT_ID,
    djId: 'dj-kaito',
    dj: buildDjSummary({id: 'dj-kaito', name: 'Kaito Brandt'}),
    state,
    setStart: null,
    setEnd: null,
    room: null,
    b2bGroup: null,
    isNewPage: false,
  };
}

export function buildDjMatch(id: string, genreName: string): DjMatch {
  const dj = buildDjSummary({id, name: 'Nova'});
  return {...dj, genreNames: [genreName], lastEvent: null};
}

export function buildMatchedSlot(overrides: Partial<MatchedSlot>): MatchedSlot {
  return {
    name: 'Nova',
    startTime: null,
    endTime: null,
    room: null,
    b2bGroup: null,
    djId: null,
    candidates: [],
    hasExactMatch: false,
    ...overrides,
  };
}
