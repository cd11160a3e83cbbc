import {z} from 'zod';

import type {UploadedMedia, VenueDetail} from '../../../api/generated';
import {
  DEFAULT_SCHEDULE,
  resolveSchedule,
  type Schedule,
} from '../../../utils/eventSchedule';
import {httpsUrlSchema} from '../../../utils/httpsUrlSchema';

export const djEventSchema = z
  .object({
    id: z.string(),
    /** An earlier attempt may have reached the server. */
    isRetry: z.boolean(),
    title: z.string(),
    venue: z.custom<VenueDetail | null>(),
    schedule: z.custom<Schedule>(),
    flyer: z.custom<UploadedMedia | null>(),
    ticketUrl: z.string(),
  })
  // All checks are in the transform, so that one attempt shows every error.
  .transform(({id, isRetry, venue, schedule, flyer, ...text}, context) => {
    const title = text.title.trim();
    const ticketUrl = httpsUrlSchema
      .nullable()
      .safeParse(text.ticketUrl.trim() || null);
    const {interval, errors} = resolveSchedule(
      schedule,
      venue?.timeZone ?? 'UTC',
    );
    const messages = {
      title: !title && 'Give the gig a name.',
      venue: !venue && 'Choose or add a venue.',
      schedule: errors && Object.values(errors)[0],
      ticketUrl: ticketUrl.error?.issues[0].message,
    };
    for (const [fieldName, message] of Object.entries(messages)) {
      if (message) {
        context.addIssue({code: 'custom', path: [fieldName], message});
      }
    }
    if (!venue || !interval) {
      return z.NEVER;
    }
    const event = {
      id,
      title,
      venueId: venue.id,
      startsAt: interval.startsAt.toISOString(),
      endsAt: interval.endsAt.toISOString(),
      flyerMediaId: flyer?.id ?? null,
      ticketUrl: ticketUrl.data,
      status: 'published',
      source: 'dj',
    } as const;
    return {event, isRetry};
  });

export function createDjEventValues(id: string): z.input<typeof djEventSchema> {
  return {
    id,
    isRetry: false,
    title: '',
    venue: null,
    schedule: DEFAULT_SCHEDULE,
    flyer: null,
    ticketUrl: '',
  };
}
