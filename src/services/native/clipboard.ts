import SystemClipboard from '@react-native-clipboard/clipboard';

import type {Clipboard} from '../sharing';

export const clipboard: Clipboard = {
  setText: text => SystemClipboard.setString(text),
};
