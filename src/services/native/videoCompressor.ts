import {Video} from 'react-native-compressor';

import type {VideoCompressor} from '../videoCompressor';
import {describeFile, resolveFileUri} from './files';

const PROGRESS_STEP_PERCENT = 2;

function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new Error('The video compression was aborted.');
  }
}

export const videoCompressor: VideoCompressor = {
  async compress(video, {maxDimension, onProgress, signal}) {
    throwIfAborted(signal);
    const sourceUri = resolveFileUri(video);
    let cancellationId = '';
    const cancelCompression = () => Video.cancelCompression(cancellationId);

    signal.addEventListener('abort', cancelCompression);
    const outputUri = await Video.compress(
      sourceUri,
      {
        compressionMethod: 'auto',
        maxSize: maxDimension,
        progressDivider: PROGRESS_STEP_PERCENT,
        getCancellationId: id => {
          cancellationId = id;
        },
      },
      onProgress,
    ).finally(() => signal.removeEventListener('abort', cancelCompression));
    // The library ignores a cancellation that arrives before its export starts.
    throwIfAborted(signal);

    return outputUri === sourceUri
      ? video
      : describeFile(outputUri, 'clip.mp4', 'video/mp4');
  },
};
