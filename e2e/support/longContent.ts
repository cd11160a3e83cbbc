import {times} from 'lodash';

import type {EventCard} from '../../src/api/generated';

export const LONG_DJ_NAME = 'Wolfgang Schlegelsteinhausen Soundsystem';

/** Gives `event` long names, no artwork and 40 DJs. */
export function createLongEvent(event: EventCard): EventCard {
  return {
    ...event,
    title: 'The Tenth Anniversary Weekender of Subterranean Frequencies',
    flyerUrl: null,
    flyerThumbUrl: null,
    venue: {
      ...event.venue,
      name: 'Ehemaliges Heizkraftwerk Rummelsburger Ufer',
    },
    lineup: times(40, index => ({
      ...event.lineup[0],
      id: `slot-${index}`,
      djId: `dj-${index}`,
      name: `${LONG_DJ_NAME} ${index + 1}`,
      photoThumbUrl: null,
      b2bGroup: index < 2 ? 1 : null,
    })),
  };
}
