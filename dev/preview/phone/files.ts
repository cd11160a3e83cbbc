import type {Files, LocalFile} from '../../../src/services/files';

/*
 * A picked file has a blob: URI, which expires on reload as a phone's temporary
 * file may. App storage is a directory behind the dev server's /device-files
 * route, whose URIs survive a reload and can be displayed.
 */
const APP_STORAGE_PATH = '/device-files';

async function readBlob(file: LocalFile): Promise<Blob> {
  const response = await fetch(file.uri);
  if (!response.ok) {
    throw new Error(`The file ${file.uri} does not exist.`);
  }
  return response.blob();
}

export const browserFiles: Files = {
  async moveToAppStorage(file) {
    const uri = `${window.location.origin}${APP_STORAGE_PATH}/${crypto.randomUUID()}`;
    await fetch(uri, {method: 'PUT', body: await readBlob(file)});
    return {...file, uri};
  },
  exists: file =>
    readBlob(file).then(
      () => true,
      () => false,
    ),
  async delete(file) {
    if (file.uri.startsWith('blob:')) {
      URL.revokeObjectURL(file.uri);
    } else {
      await fetch(file.uri, {method: 'DELETE'});
    }
  },
  createUploadPart: async file =>
    new File([await readBlob(file)], file.name, {type: file.mimeType}),
};
