import {createFakeServices} from '../../dev/testing/fakeServices';
import {createAccountFiles, deleteAccountFiles} from './accountFiles';
import {loadAccountStore} from './accountStore';

test('deleteAccountFiles deletes the stored files of one account only', async () => {
  const {files, storage, crashReporter} = createFakeServices();
  const loadStore = (userId: string) =>
    loadAccountStore(userId, storage, crashReporter);
  async function storeFile(userId: string) {
    const name = `${userId}.mov`;
    const file = {uri: `file:///tmp/${name}`, name, mimeType: '', sizeBytes: 1};
    const accountFiles = createAccountFiles(files, await loadStore(userId));
    return accountFiles.moveToAppStorage(file);
  }
  const ownFile = await storeFile('own');
  const otherFile = await storeFile('other');

  await deleteAccountFiles(files, await loadStore('own'));

  expect(await files.exists(ownFile)).toBe(false);
  expect(await files.exists(otherFile)).toBe(true);
});
