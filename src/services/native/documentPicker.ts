import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';

import type {LocalFile} from '../files';
import type {DocumentKind, DocumentPicker} from '../pickers';
import {hasErrorCode} from './errorCode';
import {describeFile} from './files';

const DOCUMENT_TYPES: Record<DocumentKind, string[]> = {
  audio: [types.audio],
  // Some Android providers label .ics files as generic binary data.
  calendar:
    Platform.OS === 'ios'
      ? ['com.apple.ical.ics']
      : ['text/calendar', 'application/octet-stream'],
};

/** Read access to a picked `content://` URI ends with the activity. */
async function copyToCache(
  document: DocumentPickerResponse,
): Promise<LocalFile> {
  const fileName = document.name ?? 'document';
  const [copy] = await keepLocalCopy({
    files: [{uri: document.uri, fileName}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying the picked document failed: ${copy.copyError}`);
  }
  return describeFile(copy.localUri, fileName, document.type);
}

export const documentPicker: DocumentPicker = {
  async pickDocument(kind) {
    try {
      const [document] = await pick({type: DOCUMENT_TYPES[kind]});
      return await copyToCache(document);
    } catch (error) {
      if (hasErrorCode(error, errorCodes.OPERATION_CANCELED)) {
        return null;
      }
      throw error;
    }
  },
};
