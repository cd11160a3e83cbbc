import {uploadMedia, type MediaKind, type UploadedMedia} from './generated';
import type {RequestOptions} from './httpClient';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const IMAGE_LIMIT = {pluralName: 'Images', megabytes: 10};
const SIZE_LIMITS: Record<MediaKind, typeof IMAGE_LIMIT> = {
  flyer: IMAGE_LIMIT,
  photo: IMAGE_LIMIT,
  logo: IMAGE_LIMIT,
  evidence: IMAGE_LIMIT,
  clip: {pluralName: 'Clips', megabytes: 100},
  track: {pluralName: 'Tracks', megabytes: 50},
};

/** Returns the message for a file that the server would refuse, or null. */
export function getFileSizeError(
  kind: MediaKind,
  sizeBytes: number,
): string | null {
  const {pluralName, megabytes} = SIZE_LIMITS[kind];
  return sizeBytes > megabytes * BYTES_PER_MEGABYTE
    ? `${pluralName} can be up to ${megabytes} MB. Choose a smaller file.`
    : null;
}

/** "820 KB", "12.4 MB" */
export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < BYTES_PER_MEGABYTE
    ? `${Math.ceil(sizeBytes / 1024)} KB`
    : `${(sizeBytes / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
}

export function sendMediaFile(
  kind: MediaKind,
  filePart: Blob,
  options: RequestOptions,
): Promise<UploadedMedia> {
  return uploadMedia({file: filePart}, {kind}, options);
}
