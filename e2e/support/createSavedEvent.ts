import {publishEvent, type SetOptions} from './publishEvent';
import type {TestServer} from './TestServer';

interface SavedEventOptions {
  title: string;
  sets: (SetOptions & {isFollowed?: boolean})[];
}

/**
 * Publishes an event and saves it for a new fan. Its DJs are new too, so that
 * other tests see no change to the demo DJs.
 */
export async function createSavedEvent(
  server: TestServer,
  {title, sets}: SavedEventOptions,
) {
  const fan = await server.createAccount({roles: ['promoter']});
  const setsWithDjs = await Promise.all(
    sets.map(async ({isFollowed, ...set}) => {
      const {id: djId} = await fan.api.post('/djs', {name: set.name});
      if (isFollowed) {
        await fan.api.post('/follows', {targetType: 'dj', targetId: djId});
      }
      return {...set, djId};
    }),
  );
  const event = await publishEvent(server, {title, sets: setsWithDjs});
  await fan.api.post('/saved', {eventId: event.eventId});
  return {...event, fan};
}
