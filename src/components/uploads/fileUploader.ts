import {ApiError, getErrorMessage, isRefusal} from '../../api/apiError';
import type {MediaKind, UploadedMedia} from '../../api/generated';
import {getFileSizeError, sendMediaFile} from '../../api/media';
import {createAccountFiles} from '../../offline/accountFiles';
import type {AccountStore} from '../../offline/accountStore';
import type {LocalFile} from '../../services/files';
import type {Services} from '../../services/types';
import {createStore} from '../../utils';

const CLIP_MAX_DIMENSION = 1280;

/** The stored state, from which a retry resumes after a restart. */
export interface PendingUpload {
  file: LocalFile;
  needsCompression: boolean;
  /** Set once the server has the file. */
  media: UploadedMedia | null;
}

interface Transfer {
  phase: 'idle' | 'preparing' | 'compressing' | 'uploading' | 'finishing';
  /** The completed fraction of the phase, from 0 to 1. */
  progress: number;
  errorMessage: string | null;
  /** The error concerns the transfer and not the file, so a retry can help. */
  canRetry: boolean;
}

const IDLE_TRANSFER: Transfer = {
  phase: 'idle',
  progress: 0,
  errorMessage: null,
  canRetry: false,
};

/** A retry cannot succeed with this file. `message` is written for the user. */
export class UnusableFileError extends Error {}

/** Phones can stop the encoder in the background, so a retry can succeed. */
class CompressionError extends Error {
  message =
    'We couldn’t compress this video. Keep Setlight open while you retry, or choose another.';
}

export type FileUploader = ReturnType<typeof createFileUploader>;

/** Manages one file, from the picker to the request that references it. */
export function createFileUploader(
  kind: MediaKind,
  storageName: string,
  accountStore: AccountStore,
  services: Services,
) {
  const {videoCompressor, crashReporter} = services;
  const files = createAccountFiles(services.files, accountStore);
  const transferStore = createStore(IDLE_TRANSFER);
  let abortController = new AbortController();

  const getPending = () => accountStore.get<PendingUpload>(storageName);
  const isBusy = () => transferStore.getState().phase !== 'idle';

  function setPhase(phase: Transfer['phase'], progress = 0) {
    transferStore.setState({...IDLE_TRANSFER, phase, progress});
  }

  function reportError(error: unknown) {
    if (error instanceof Error) {
      crashReporter.recordError(error);
    }
  }

  function setError(error: unknown, canRetry: boolean) {
    const isExpected =
      error instanceof UnusableFileError ||
      error instanceof CompressionError ||
      error instanceof ApiError;
    if (!isExpected) {
      reportError(error);
    }
    transferStore.setState({
      ...IDLE_TRANSFER,
      errorMessage: isExpected ? error.message : getErrorMessage(error),
      canRetry,
    });
  }

  /** Stores `pending`, then deletes the file that it replaces. */
  async function storePending(pending: PendingUpload | undefined) {
    const previousFile = getPending()?.file;
    await accountStore.set(storageName, pending);
    if (previousFile && previousFile.uri !== pending?.file.uri) {
      await files.delete(previousFile).catch(crashReporter.recordError);
    }
  }

  function checkFileSize(file: LocalFile) {
    const message = getFileSizeError(kind, file.sizeBytes);
    if (message) {
      throw new UnusableFileError(message);
    }
  }

  /**
   * Keeps the file that `pickFile` returns, and returns it. Returns null after
   * a cancellation or a refusal, which both leave the previous file in place.
   */
  async function selectFile(
    pickFile: () => Promise<LocalFile | null>,
  ): Promise<LocalFile | null> {
    try {
      const pickedFile = await pickFile();
      if (!pickedFile) {
        return null;
      }
      // A clip's size limit applies to the result of the compression.
      const needsCompression = kind === 'clip';
      if (!needsCompression) {
        checkFileSize(pickedFile);
      }
      const file = await files.moveToAppStorage(pickedFile);
      await storePending({file, needsCompression, media: null});
      setPhase('idle');
      return file;
    } catch (error) {
      setError(error, false);
      return null;
    }
  }

  async function compressVideo(video: LocalFile, signal: AbortSignal) {
    setPhase('compressing');
    let file = video;
    try {
      const result = await videoCompressor.compress(video, {
        maxDimension: CLIP_MAX_DIMENSION,
        onProgress: fraction =>
          !signal.aborted && setPhase('compressing', fraction),
        signal,
      });
      if (result.uri !== video.uri) {
        file = await files.moveToAppStorage(result);
      }
    } catch (error) {
      if (signal.aborted) {
        throw error;
      }
      reportError(error);
      // The server transcodes an original that is within the size limit.
      if (getFileSizeError(kind, video.sizeBytes)) {
        throw new CompressionError();
      }
    }
    await storePending({file, needsCompression: false, media: null});
    return file;
  }

  async function uploadFile(pending: PendingUpload, signal: AbortSignal) {
    if (!(await files.exists(pending.file))) {
      throw new UnusableFileError(
        'That file is no longer on this phone. Choose it again.',
      );
    }
    const file = pending.needsCompression
      ? await compressVideo(pending.file, signal)
      : pending.file;
    checkFileSize(file);
    setPhase('uploading');
    try {
      const part = await files.createUploadPart(file);
      const media = await sendMediaFile(kind, part, {
        signal,
        onUploadProgress: fraction =>
          transferStore.getState().phase === 'uploading' &&
          setPhase('uploading', fraction),
      });
      if (!signal.aborted) {
        await storePending({file, needsCompression: false, media});
      }
      return media;
    } catch (error) {
      throw isRefusal(error) ? new UnusableFileError(error.message) : error;
    }
  }

  async function handleSubmitError(error: unknown) {
    const pending = getPending();
    if (error instanceof UnusableFileError) {
      await storePending(undefined);
    } else if (pending && isRefusal(error) && error.fieldErrors.mediaId) {
      // The server deletes an upload that stays unused, so the retry resends it.
      await storePending({...pending, media: null});
    }
    setError(error, !(error instanceof UnusableFileError));
  }

  /**
   * Uploads the kept file unless the server has it, then passes the result to
   * `attachMedia`. The file is deleted only once that has succeeded.
   */
  async function submitFile(
    attachMedia: (media: UploadedMedia) => unknown,
  ): Promise<boolean> {
    const pending = getPending();
    if (!pending || isBusy()) {
      return false;
    }
    abortController = new AbortController();
    const {signal} = abortController;
    setPhase('preparing');
    try {
      const media = pending.media ?? (await uploadFile(pending, signal));
      if (signal.aborted) {
        throw new Error('The upload was cancelled after its last byte');
      }
      setPhase('finishing', 1);
      await attachMedia(media);
      await storePending(undefined);
      setPhase('idle');
      return true;
    } catch (error) {
      if (signal.aborted) {
        setPhase('idle');
      } else {
        await handleSubmitError(error);
      }
      return false;
    }
  }

  /** Stops the compression or the upload and keeps the file. */
  function cancelTransfer() {
    abortController.abort();
  }

  async function discardFile() {
    cancelTransfer();
    await storePending(undefined);
    setPhase('idle');
  }

  /** Clears an error that concerns the file, and keeps one of the transfer. */
  function clearFileError() {
    if (!isBusy() && !transferStore.getState().canRetry) {
      setPhase('idle');
    }
  }

  return {
    transferStore,
    selectFile,
    submitFile,
    cancelTransfer,
    discardFile,
    clearFileError,
  };
}
