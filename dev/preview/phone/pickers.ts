import type {LocalFile} from '../../../src/services/files';
import type {
  DocumentKind,
  DocumentPicker,
  MediaPicker,
} from '../../../src/services/pickers';

const ACCEPTED_TYPES: Record<DocumentKind, string> = {
  audio: 'audio/*',
  calendar: '.ics,text/calendar',
};

async function chooseFile(accept: string): Promise<LocalFile | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
  });
  await new Promise(resolve => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  if (!file) {
    return null;
  }
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type,
    sizeBytes: file.size,
  };
}

/** Returns 0 for a file that the browser cannot decode. */
function readDurationSeconds(uri: string): Promise<number> {
  const video = document.createElement('video');
  return new Promise(resolve => {
    video.onloadedmetadata = () => resolve(video.duration);
    video.onerror = () => resolve(0);
    video.src = uri;
  });
}

export const browserMediaPicker: MediaPicker = {
  pickImage: () => chooseFile('image/*,.heic'),
  async pickVideo() {
    const file = await chooseFile('video/*');
    return (
      file && {...file, durationSeconds: await readDurationSeconds(file.uri)}
    );
  },
};

export const browserDocumentPicker: DocumentPicker = {
  pickDocument: kind => chooseFile(ACCEPTED_TYPES[kind]),
};
