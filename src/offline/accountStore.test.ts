import {createFakeServices} from '../../dev/testing/fakeServices';
import {loadAccountStore} from './accountStore';

const crashReporter = {recordError: jest.fn()};

function loadStore(storage) {
  return loadAccountStore('user-lena', storage, crashReporter);
}

afterEach(() => jest.clearAllMocks());

describe('with a corrupt entry', () => {
  async function loadCorruptStore() {
    const {storage} = createFakeServices();
    await storage.setItem('account/user-lena/queries/feed', '{');
    await storage.setItem('account/user-lena/writeQueue', '["write"]');
    return loadStore(storage);
  }

  test('the other entries load', async () => {
    const store = await loadCorruptStore();

    expect(store.get('writeQueue')).toEqual(['write']);
  });

  test('the error is reported', async () => {
    await loadCorruptStore();

    expect(crashReporter.recordError).toHaveBeenCalledTimes(1);
  });
});

// Android refuses a value over 2 MB in this way.
describe('after a failed write', () => {
  async function failWrite() {
    const {storage} = createFakeServices();
    const store = await loadStore(storage);
    jest
      .spyOn(storage, 'setItem')
      .mockRejectedValueOnce(new Error('Row too big'));
    await store.set('queries/events', 'large');
    return {storage, store};
  }

  test('later writes are stored', async () => {
    const {storage, store} = await failWrite();

    await store.set('writeQueue', ['write']);

    expect((await loadStore(storage)).get('writeQueue')).toEqual(['write']);
  });

  test('the error is reported', async () => {
    await failWrite();

    expect(crashReporter.recordError).toHaveBeenCalledTimes(1);
  });
});

test('a write after erase is not stored', async () => {
  const {storage} = createFakeServices();
  const store = await loadStore(storage);
  await store.erase();

  await store.set('draft/djName', 'Selva Marr');

  expect(await storage.getAllKeys()).toEqual([]);
});
