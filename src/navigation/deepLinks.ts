import {getStateFromPath} from '@react-navigation/native';

export type DeepLink = {name: string; params?: object};

/** An id becomes part of an API path, so it must not contain `/`, `.` or `?`. */
const ID = '([A-Za-z0-9-]+)';

/** Each alias is the path of the matching public page. */
const LINKING_CONFIG = {
  screens: {
    Welcome: 'sign-in',
    EventDetail: {path: `events/:eventId${ID}`, alias: [`e/:eventId${ID}`]},
    DjProfile: {path: `djs/:djId${ID}`, alias: [`d/:djId${ID}`]},
    BrandProfile: {path: `brands/:brandId${ID}`, alias: [`b/:brandId${ID}`]},
  },
};

const URL_PREFIX = /^(setlight:\/\/|https?:\/\/[^/]+)/;

/** Returns null when `url` names no screen. */
export function parseDeepLink(url: string): DeepLink | null {
  const path = url.replace(URL_PREFIX, '').replace(/#.*/, '');
  const route = getStateFromPath(path, LINKING_CONFIG)?.routes[0];
  return route ? {name: route.name, params: route.params} : null;
}
