import type {Files, LocalFile} from '../services/files';
import type {AccountStore} from './accountStore';

const STORAGE_NAME = 'storedFiles';

function listStoredFiles(store: AccountStore): LocalFile[] {
  return store.get<LocalFile[]>(STORAGE_NAME) ?? [];
}

/** Wraps `files` so that `store` lists every file that the account has stored. */
export function createAccountFiles(files: Files, store: AccountStore): Files {
  return {
    ...files,
    async moveToAppStorage(file) {
      const storedFile = await files.moveToAppStorage(file);
      await store.set(STORAGE_NAME, [...listStoredFiles(store), storedFile]);
      return storedFile;
    },
    async delete(file) {
      await files.delete(file);
      await store.set(
        STORAGE_NAME,
        listStoredFiles(store).filter(({uri}) => uri !== file.uri),
      );
    },
  };
}

/** Deletes the account's unsent files. Other accounts on the device keep theirs. */
export async function deleteAccountFiles(
  files: Files,
  store: AccountStore,
): Promise<void> {
  await Promise.allSettled(
    listStoredFiles(store).map(file => files.delete(file)),
  );
}
