import times from 'lodash/times';

import {
  BERLIN,
  buildCardSlot,
  buildEventCard,
  TEST_TIME,
} from '../../../dev/testing/builders';
import type {EventCard} from '../../api/generated';
import {formatTime} from '../../utils';
import {planReminders} from './reminders';

describe('reminders', () => {
  const now = new Date(TEST_TIME);

  test('come an hour before doors and 15 minutes before a followed set', () => {
    const event = buildEventCard({
      lineup: [
        buildCardSlot({name: 'A', setStart: '2027-01-15T23:00:00+01:00'}),
        buildCardSlot({
          name: 'B',
          djId: 'B',
          setStart: '2027-01-16T01:00:00+01:00',
        }),
      ],
    });

    const reminders = planReminders([event], ['B'], now);

    expect(
      reminders.map(({displayAtMs, notification}) => [
        formatTime(displayAtMs, BERLIN.tz),
        notification.title,
      ]),
    ).toEqual([
      ['22:00', 'Hollow Frequencies opens at 23:00'],
      ['00:45', 'B is on at 01:00'],
    ]);
  });

  test.each<[string, Partial<EventCard>]>([
    ['is cancelled', {status: 'cancelled'}],
    ['has no known start', {isStartTimeKnown: false}],
    ['has opened', {startsAt: '2027-01-15T19:30:00+01:00'}],
  ])('are not planned for an event that %s', (_, overrides) => {
    expect(planReminders([buildEventCard(overrides)], [], now)).toEqual([]);
  });

  test('stay planned while overdue, so a late alarm is not cancelled', () => {
    const event = buildEventCard({startsAt: '2027-01-15T20:30:00+01:00'});

    expect(planReminders([event], [], now)).toHaveLength(1);
  });

  test('are limited to the soonest 48', () => {
    const laterEvents = times(48, () =>
      buildEventCard({startsAt: '2027-02-01T22:00:00Z'}),
    );
    const event = buildEventCard();

    const reminders = planReminders([...laterEvents, event], [], now);

    expect(reminders).toHaveLength(48);
    expect(reminders[0].notification.data.eventId).toBe(event.id);
  });
});
