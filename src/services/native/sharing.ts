import {Platform, Share} from 'react-native';

import type {Sharing} from '../sharing';

export const sharing: Sharing = {
  async shareLink({title, message, url}) {
    // Android ignores `url`, so it goes into the message there.
    const content =
      Platform.OS === 'ios'
        ? {message, url}
        : {title, message: `${message}\n${url}`};
    await Share.share(content, {subject: title, dialogTitle: title});
  },
};
