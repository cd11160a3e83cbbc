import type {QueryClient} from '@tanstack/react-query';
import orderBy from 'lodash/orderBy';
import type {EventCard} from './generated';

/** The card of `eventId` in the most recent cached response that embeds it. */
export function findCachedEventCard(
  queryClient: QueryClient,
  eventId: string,
): EventCard | undefined {
  const states = queryClient
    .getQueryCache()
    .getAll()
    .map(query => query.state);
  const responses = orderBy(states, 'dataUpdatedAt', 'desc').map(
    state => state.data,
  );
  return findEventCard(responses, eventId);
}

function findEventCard(value: unknown, eventId: string): EventCard | undefined {
  if (typeof value !== 'object' || value === null) {
    return undefined;
  }
  if (isEventCard(value)) {
    return value.id === eventId ? value : undefined;
  }
  for (const child of Object.values(value)) {
    const card = findEventCard(child, eventId);
    if (card) {
      return card;
    }
  }
  return undefined;
}

function isEventCard(value: object): value is EventCard {
  return ['nightDate', 'timeZone', 'flyerThumbUrl', 'venue', 'lineup'].every(
    field => field in value,
  );
}
