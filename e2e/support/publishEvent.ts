import type {TestServer} from './TestServer';

const HOUR_MS = 3_600_000;
const MINUTE_MS = 60_000;

export interface SetOptions {
  name: string;
  /** By default, the demo DJ called `name`. */
  djId?: string;
  room?: string;
  /** Hours after the event's start. */
  startHour?: number;
  b2bGroup?: number;
}

interface EventOptions {
  title: string;
  sets: SetOptions[];
  startsAt?: Date;
}

/** Publishes a 7-hour event at Kesselwerk, by default in two hours. */
export async function publishEvent(
  server: TestServer,
  {title, sets, startsAt}: EventOptions,
) {
  const startMs =
    startsAt?.getTime() ??
    Math.ceil(Date.now() / MINUTE_MS) * MINUTE_MS + 2 * HOUR_MS;
  const getInstant = (hour: number) => new Date(startMs + hour * HOUR_MS);
  const promoter = await server.createAccount({roles: ['promoter']});
  const lineup = await Promise.all(
    sets.map(async ({name, djId, startHour, ...slot}) => ({
      ...slot,
      djId: djId ?? (await server.getDemoId('djs', name)),
      setStart: startHour === undefined ? null : getInstant(startHour),
    })),
  );
  const event = await promoter.api.post('/events', {
    title,
    status: 'published',
    venueId: await server.getDemoId('venues', 'Kesselwerk'),
    startsAt: getInstant(0),
    endsAt: getInstant(7),
    lineup,
  });
  return {eventId: event.id as string, promoter, getInstant};
}
