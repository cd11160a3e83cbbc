import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {v4 as generateUuid} from 'uuid';

import type {Files, LocalFile} from '../files';

const STORAGE_DIRECTORY_NAME = 'pending-uploads';
const STORAGE_DIRECTORY = `${DocumentDirectoryPath}/${STORAGE_DIRECTORY_NAME}`;

/**
 * iOS relocates the app's container on an update, so a stored file is looked
 * up by its name in the current storage directory.
 */
function resolvePath(uri: string): string {
  const path = decodeURIComponent(uri.replace(/^file:\/\//, ''));
  const [directoryName, fileName] = path.split('/').slice(-2);
  return directoryName === STORAGE_DIRECTORY_NAME
    ? `${STORAGE_DIRECTORY}/${fileName}`
    : path;
}

function formatFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function resolveFileUri(file: LocalFile): string {
  return formatFileUri(resolvePath(file.uri));
}

/** Builds the record of the file at `uri`, reading its size from the disk. */
export async function describeFile(
  uri: string,
  name?: string | null,
  mimeType?: string | null,
): Promise<LocalFile> {
  const {size} = await stat(resolvePath(uri));
  return {
    uri,
    name: name ?? 'file',
    mimeType: mimeType ?? 'application/octet-stream',
    sizeBytes: size,
  };
}

export const files: Files = {
  async moveToAppStorage(file) {
    const sourcePath = resolvePath(file.uri);
    // AVFoundation selects its demuxer by the extension.
    const extension = /\.\w+$/.exec(sourcePath)?.[0] ?? '';
    const targetPath = `${STORAGE_DIRECTORY}/${generateUuid()}${extension}`;
    await mkdir(STORAGE_DIRECTORY, {NSURLIsExcludedFromBackupKey: true});
    await moveFile(sourcePath, targetPath);
    return {...file, uri: formatFileUri(targetPath)};
  },

  exists: file => exists(resolvePath(file.uri)),

  async delete(file) {
    const path = resolvePath(file.uri);
    if (await exists(path)) {
      await unlink(path);
    }
  },

  async createUploadPart(file) {
    // React Native's FormData streams this object from the disk; the generated
    // API client types every file part as a Blob.
    const part = {
      uri: resolveFileUri(file),
      name: file.name,
      type: file.mimeType,
    };
    return part as unknown as Blob;
  },
};
