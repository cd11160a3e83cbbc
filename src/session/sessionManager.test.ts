import {buildEventCard, buildUser} from '../../dev/testing/builders';
import {startSession} from '../../dev/testing/startSession';
import {queryKeys} from '../api/queryKeys';
import {createAccountFiles} from '../offline/accountFiles';

const EVENT = buildEventCard();

test('a 401 signs out as expired', async () => {
  const app = await startSession();
  app.server.mode = 401;

  await app.setSaved(EVENT);

  expect(app.getManager().getState()).toEqual({
    status: 'signedOut',
    hasExpired: true,
  });
});

test('another account gets neither the cache nor the queue', async () => {
  const app = await startSession();
  app.getAccount().queryClient.setQueryData(queryKeys.feed.list(), 'private');
  app.server.mode = 401;
  await app.setSaved(EVENT);
  app.server.mode = 'up';

  await app.signIn(buildUser({id: 'user-other'}));
  await app.flush();

  const {queryClient} = app.getAccount();
  expect(queryClient.getQueryData(queryKeys.feed.list())).toBeUndefined();
  expect(app.server.savedIds.size).toBe(0);
});

test('signing out erases the cache', async () => {
  const app = await startSession();
  app.getAccount().queryClient.setQueryData(queryKeys.feed.list(), 'private');

  await app.getManager().signOut();

  expect(await app.services.storage.getAllKeys()).toEqual([]);
});

test('signing out keeps the queued writes for the next sign-in', async () => {
  const app = await startSession();
  app.server.mode = 'down';
  await app.setSaved(EVENT);
  await app.getManager().signOut();
  app.server.mode = 'up';

  await app.signIn();
  await app.flush();

  expect(app.server.savedIds).toEqual(new Set([EVENT.id]));
});

test('an unreadable keychain starts signed out', async () => {
  const app = await startSession();
  jest
    .spyOn(app.services.secureStorage, 'getItem')
    .mockRejectedValue(new Error('Locked'));

  await app.restart();

  expect(app.getManager().getState()).toEqual({
    status: 'signedOut',
    hasExpired: false,
  });
});

test('signing out cancels the scheduled reminders', async () => {
  const {services, device, getManager} = await startSession();
  await services.notifications.schedule(
    {id: 'doors', channel: 'reminders', title: '', body: '', data: {}},
    new Date(EVENT.startsAt),
  );

  await getManager().signOut();

  expect(device.state.notifications).toEqual([]);
});

test('erasing an account deletes its unsent files', async () => {
  const app = await startSession();
  const files = createAccountFiles(app.services.files, app.getAccount().store);
  const file = await files.moveToAppStorage({
    uri: 'file:///clip.mp4',
    name: 'clip.mp4',
  });

  await app.getManager().eraseAccount();

  expect(await files.exists(file)).toBe(false);
});

test('erasing an account leaves nothing in storage', async () => {
  const app = await startSession();
  app.getAccount().queryClient.setQueryData(queryKeys.feed.list(), 'private');
  app.server.mode = 401;
  await app.setSaved(EVENT);

  await app.getManager().eraseAccount();

  expect(await app.services.storage.getAllKeys()).toEqual([]);
});
