/** A file on the device. The record is JSON-serializable. */
export interface LocalFile {
  uri: string;
  name: string;
  /** As the device reports it; the server detects the type from the content. */
  mimeType: string;
  sizeBytes: number;
}

export interface Files {
  /**
   * Moves a picked or compressed file out of the temporary directory, which
   * the system may clear. Only the returned record is valid afterwards.
   */
  moveToAppStorage(file: LocalFile): Promise<LocalFile>;
  exists(file: LocalFile): Promise<boolean>;
  /** Does nothing when the file is already absent. */
  delete(file: LocalFile): Promise<void>;
  /** Returns an opaque value whose only use is as a `FormData` file part. */
  createUploadPart(file: LocalFile): Promise<Blob>;
}
