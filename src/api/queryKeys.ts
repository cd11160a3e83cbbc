/**
 * Each key starts with its resource's `all`, and each `part` with its
 * `detail`, so invalidating the shorter key also invalidates the longer ones.
 */
function createResourceKeys<Resource extends string>(resource: Resource) {
  return {
    all: [resource] as const,
    lists: [resource, 'list'] as const,
    list: (params: object = {}) => [resource, 'list', params] as const,
    details: [resource, 'detail'] as const,
    detail: (id: string) => [resource, 'detail', id] as const,
    /** Data that belongs to one item, such as a DJ's clips. */
    part: (id: string, name: string, params: object = {}) =>
      [resource, 'detail', id, name, params] as const,
  };
}

export const queryKeys = {
  blocks: createResourceKeys('blocks'),
  brands: createResourceKeys('brands'),
  calendarFeed: createResourceKeys('calendarFeed'),
  cities: createResourceKeys('cities'),
  claims: createResourceKeys('claims'),
  clips: createResourceKeys('clips'),
  djs: createResourceKeys('djs'),
  djStudio: createResourceKeys('djStudio'),
  eventPins: createResourceKeys('eventPins'),
  events: createResourceKeys('events'),
  feed: createResourceKeys('feed'),
  follows: createResourceKeys('follows'),
  genres: createResourceKeys('genres'),
  lineupRequests: createResourceKeys('lineupRequests'),
  linkedSources: createResourceKeys('linkedSources'),
  me: createResourceKeys('me'),
  mixes: createResourceKeys('mixes'),
  moderation: createResourceKeys('moderation'),
  notificationPermission: createResourceKeys('notificationPermission'),
  notifications: createResourceKeys('notifications'),
  notificationSettings: createResourceKeys('notificationSettings'),
  promoterEvents: createResourceKeys('promoterEvents'),
  saved: createResourceKeys('saved'),
  search: createResourceKeys('search'),
  suggestions: createResourceKeys('suggestions'),
  tracks: createResourceKeys('tracks'),
  userLibrary: createResourceKeys('userLibrary'),
  venues: createResourceKeys('venues'),
};

export type ResourceName = keyof typeof queryKeys;
