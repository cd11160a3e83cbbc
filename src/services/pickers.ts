import type {LocalFile} from './files';

export interface PickedVideo extends LocalFile {
  /** Android truncates this to whole seconds. */
  durationSeconds: number;
}

/** Picks from the photo library. Each method returns null on cancellation. */
export interface MediaPicker {
  pickImage(): Promise<LocalFile | null>;
  pickVideo(): Promise<PickedVideo | null>;
}

/** `calendar` is an iCalendar (.ics) file. */
export type DocumentKind = 'audio' | 'calendar';

export interface DocumentPicker {
  /** Returns null on cancellation. */
  pickDocument(kind: DocumentKind): Promise<LocalFile | null>;
}
