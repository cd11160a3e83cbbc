import type {ComponentType} from 'react';

import type {AppleSignIn} from './appleSignIn';
import type {Clock} from './clock';
import type {Connectivity} from './connectivity';
import type {CrashReporter} from './crashReporter';
import type {Files} from './files';
import type {Geolocation} from './geolocation';
import type {GradientProps} from './gradient';
import type {Links} from './links';
import type {LocalNotifications} from './localNotifications';
import type {MapProps} from './map';
import type {DocumentPicker, MediaPicker} from './pickers';
import type {Clipboard, Sharing} from './sharing';
import type {KeyValueStorage, SecureStorage} from './storage';
import type {VideoProps} from './video';
import type {VideoCompressor} from './videoCompressor';

/** The device capabilities that an entry point passes to `App`. */
export interface Services {
  /** Base URL of the API, without a trailing slash. */
  apiBaseUrl: string;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  connectivity: Connectivity;
  clock: Clock;
  /** Returns a random version 4 UUID. */
  generateId: () => string;
  sharing: Sharing;
  clipboard: Clipboard;
  links: Links;
  geolocation: Geolocation;
  appleSignIn: AppleSignIn;
  notifications: LocalNotifications;
  crashReporter: CrashReporter;
  mediaPicker: MediaPicker;
  documentPicker: DocumentPicker;
  videoCompressor: VideoCompressor;
  files: Files;
  Map: ComponentType<MapProps>;
  Video: ComponentType<VideoProps>;
  Gradient: ComponentType<GradientProps>;
}
