import SystemClipboard from '@react-native-clipboard/clipboard';

import type {Clipboard} from '../sharing';

export const clipboard: Clipboard = {
  getText: () => SystemClipboard.getString(),
  setText: text => SystemClipboard.setString(text),
};
