import type {MediaKind} from '../../api/generated';
import type {AccountStore} from '../../offline/accountStore';
import {useAccountStore} from '../../offline/accountStoreContext';
import {usePersistedState} from '../../offline/usePersistedState';
import {useServices} from '../../services/ServicesProvider';
import {useStore} from '../../utils';
import {
  createFileUploader,
  type FileUploader,
  type PendingUpload,
} from './fileUploader';

/** Uploaders outlive screens, so that a transfer continues after navigation. */
const uploadersByAccount = new WeakMap<
  AccountStore,
  Map<string, FileUploader>
>();

export type FileUpload = ReturnType<typeof useFileUpload>;

/**
 * The upload of one file of `kind`. All callers with the same `kind` and `name`
 * share it, and its file survives a restart until it is submitted or discarded.
 */
export function useFileUpload(kind: MediaKind, name: string) {
  const services = useServices();
  const accountStore = useAccountStore();
  const storageName = `upload/${kind}/${name}`;

  const uploaders =
    uploadersByAccount.get(accountStore) ?? new Map<string, FileUploader>();
  const uploader =
    uploaders.get(storageName) ??
    createFileUploader(kind, storageName, accountStore, services);
  uploadersByAccount.set(accountStore, uploaders.set(storageName, uploader));

  const {transferStore, ...actions} = uploader;
  const transfer = useStore(transferStore);
  const [pending] = usePersistedState<PendingUpload | null>(storageName, null);
  return {
    ...actions,
    ...transfer,
    /** The file that has been chosen and not yet submitted. */
    file: pending?.file ?? null,
    isBusy: transfer.phase !== 'idle',
    /** Why the last file was rejected. A retry cannot resolve this error. */
    fileError: transfer.canRetry ? null : transfer.errorMessage,
  };
}
