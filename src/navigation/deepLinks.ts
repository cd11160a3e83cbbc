import {getStateFromPath} from '@react-navigation/native';

export type DeepLink = {name: string; params?: object};

/** Each alias is the path of the matching public page. */
const LINKING_CONFIG = {
  screens: {
    Welcome: 'sign-in',
    EventDetail: {path: 'events/:eventId', alias: ['e/:eventId']},
    DjProfile: {path: 'djs/:djId', alias: ['d/:djId']},
    BrandProfile: {path: 'brands/:brandId', alias: ['b/:brandId']},
  },
};

const URL_PREFIX = /^(setlight:\/\/|https?:\/\/[^/]+)/;

/** Returns null when `url` names no screen. */
export function parseDeepLink(url: string): DeepLink | null {
  const path = url.replace(URL_PREFIX, '').replace(/#.*/, '');
  const route = getStateFromPath(path, LINKING_CONFIG)?.routes[0];
  return route ? {name: route.name, params: route.params} : null;
}
