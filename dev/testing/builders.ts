import {uniqueId} from 'lodash';

import type {
  CardSlot,
  CitySummary,
  DjSummary,
  EventCard,
  GenreSummary,
  Me,
  VenuePin,
} from '../../src/api/generated';

/** Friday 15 January 2027, 20:00 in Berlin. */
export const TEST_TIME = '2027-01-15T19:00:00Z';

export const BERLIN: CitySummary = {
  id: 'city-berlin',
  name: 'Berlin',
  country: 'DE',
  lat: 52.52,
  lng: 13.41,
  tz: 'Europe/Berlin',
};

export const GENRES: GenreSummary[] = [
  {id: 'genre-techno', name: 'Techno', slug: 'techno'},
  {id: 'genre-house', name: 'House', slug: 'house'},
  {id: 'genre-disco', name: 'Disco', slug: 'disco'},
];

export function buildPage<Item>(
  items: Item[],
  nextCursor: string | null = null,
) {
  return {items, nextCursor};
}

/** An onboarded fan in Berlin. */
export function buildUser(overrides: Partial<Me> = {}): Me {
  return {
    id: 'user-lena',
    email: 'lena@example.com',
    displayName: 'Lena Kraus',
    roles: ['fan'],
    genreIds: [GENRES[0].id],
    homeCityId: BERLIN.id,
    homeCity: BERLIN,
    isOnboarded: true,
    djId: null,
    ...overrides,
  };
}

export function buildDjSummary(overrides: Partial<DjSummary> = {}): DjSummary {
  return {
    id: uniqueId('dj-'),
    name: 'Madra Vey',
    photoUrl: null,
    photoThumbUrl: null,
    genreIds: [GENRES[0].id],
    followerCount: 120,
    isClaimed: true,
    ...overrides,
  };
}

export function buildCardSlot(overrides: Partial<CardSlot> = {}): CardSlot {
  return {
    id: uniqueId('slot-'),
    djId: uniqueId('dj-'),
    name: 'Madra Vey',
    photoThumbUrl: null,
    setStart: null,
    setEnd: null,
    room: null,
    b2bGroup: null,
    ...overrides,
  };
}

/** A published event in Berlin, from 23:00 to 05:00 on the night of `TEST_TIME`. */
export function buildEventCard(overrides: Partial<EventCard> = {}): EventCard {
  return {
    id: uniqueId('event-'),
    title: 'Hollow Frequencies',
    status: 'published',
    startsAt: '2027-01-15T22:00:00Z',
    endsAt: '2027-01-16T04:00:00Z',
    nightDate: '2027-01-15',
    timeZone: BERLIN.tz,
    isStartTimeKnown: true,
    isEndEstimated: false,
    flyerUrl: null,
    flyerThumbUrl: null,
    ticketUrl: 'https://tickets.example.com/hollow-frequencies',
    genreIds: [GENRES[0].id],
    venue: {
      id: 'venue-kesselwerk',
      name: 'Kesselwerk',
      address: 'Mühlenstraße 31, 10243 Berlin',
      cityId: BERLIN.id,
      cityName: BERLIN.name,
      lat: 52.5057,
      lng: 13.4392,
    },
    brand: null,
    lineup: [buildCardSlot()],
    ...overrides,
  };
}

/** The pin of a default event card, at the center of Berlin. */
export function buildVenuePin(overrides: Partial<VenuePin> = {}): VenuePin {
  const {venue, title, nightDate} = buildEventCard();
  return {
    venueId: venue.id,
    venueName: venue.name,
    lat: BERLIN.lat,
    lng: BERLIN.lng,
    eventCount: 1,
    eventId: 'event-pinned',
    title,
    nightDate,
    flyerThumbUrl: null,
    ...overrides,
  };
}
