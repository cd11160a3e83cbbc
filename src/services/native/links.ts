import {Linking, Platform} from 'react-native';

import type {Destination, Links} from '../links';

function buildDirectionsUrl({name, address, coordinates}: Destination): string {
  const query = coordinates
    ? `${coordinates.latitude},${coordinates.longitude}`
    : encodeURIComponent(`${name}, ${address}`);
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${query}`
    : `geo:0,0?q=${query}`;
}

export const links: Links = {
  openUrl: url => Linking.openURL(url),

  openDirections: destination =>
    Linking.openURL(buildDirectionsUrl(destination)),

  openAppSettings: () => Linking.openSettings(),

  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,

  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
