import type {LocalFile} from './files';

export interface CompressionOptions {
  /** Limit of the longer side in pixels: 1280 gives 720p. */
  maxDimension: number;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
  /** Aborting cancels the compression and rejects its promise. */
  signal: AbortSignal;
}

export interface VideoCompressor {
  /** The result may be `video` itself when it needs no compression. */
  compress(video: LocalFile, options: CompressionOptions): Promise<LocalFile>;
}
