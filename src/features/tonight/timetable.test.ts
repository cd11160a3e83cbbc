import times from 'lodash/times';

import {
  buildCardSlot,
  buildEventCard,
  TEST_TIME,
} from '../../../dev/testing/builders';
import type {CardSlot} from '../../api/generated';
import {formatTime, formatTimeRange} from '../../utils';
import {MAX_REMINDER_COUNT, planReminders} from './reminders';
import {createTimeScale} from './timeScale';
import {buildTimetable, getSetStatus, listRemainingSets} from './timetable';

const ZONE = 'Europe/Berlin';

/** Converts a Berlin time on the night of 15 January to an instant. */
function convertToInstant(time: string) {
  return `2027-01-${time < '12:00' ? 16 : 15}T${time}:00+01:00`;
}

function buildSlot(name: string, start: string, overrides?: Partial<CardSlot>) {
  return buildCardSlot({
    name,
    djId: name,
    setStart: convertToInstant(start),
    ...overrides,
  });
}

function createTimetable(lineup: CardSlot[], followedDjIds: string[] = []) {
  return buildTimetable(buildEventCard({lineup}), followedDjIds);
}

const ONE_ROOM = [
  buildSlot('B', '01:00'),
  buildSlot('A', '23:00'),
  buildSlot('C', '03:00'),
];
const TWO_ROOMS = [
  buildSlot('A', '23:00', {room: 'Hall', setEnd: convertToInstant('02:00')}),
  buildSlot('B', '01:00', {room: 'Cellar'}),
];

describe('timetable', () => {
  test('a set without an end lasts until the next set or the close', () => {
    const {sets} = createTimetable(ONE_ROOM);

    expect(
      sets.map(set => formatTimeRange(set.startMs, set.endMs, ZONE)),
    ).toEqual(['23:00–01:00', '01:00–03:00', '03:00–05:00']);
  });

  test('consecutive sets across midnight do not clash', () => {
    expect(createTimetable(ONE_ROOM, ['A', 'B', 'C']).clashes).toEqual([]);
  });

  test('overlapping sets of followed DJs clash for their overlap', () => {
    const [clash] = createTimetable(TWO_ROOMS, ['A', 'B']).clashes;

    expect(formatTimeRange(clash.startMs, clash.endMs, ZONE)).toBe(
      '01:00–02:00',
    );
  });

  test('an overlap with an unfollowed DJ is no clash', () => {
    expect(createTimetable(TWO_ROOMS, ['A']).clashes).toEqual([]);
  });

  test('followed DJs who play back to back share one set', () => {
    const lineup = ['A', 'B'].map(name =>
      buildSlot(name, '23:00', {b2bGroup: 0}),
    );

    expect(createTimetable(lineup, ['A', 'B'])).toMatchObject({
      sets: [{name: 'A b2b B'}],
      clashes: [],
    });
  });

  test('room names that differ in case share a column', () => {
    const {columns} = createTimetable([
      buildSlot('A', '23:00', {room: 'Main Hall'}),
      buildSlot('B', '01:00', {room: 'main hall'}),
    ]);

    expect(columns).toHaveLength(1);
  });

  test('overlapping sets without rooms get separate columns', () => {
    const lineup = TWO_ROOMS.map(slot => ({...slot, room: null}));

    expect(createTimetable(lineup).columns).toHaveLength(2);
  });

  test('a slot without a time is listed as unscheduled', () => {
    const slot = buildCardSlot();

    expect(createTimetable([...ONE_ROOM, slot]).unscheduledSlots).toEqual([
      slot,
    ]);
  });

  test('at a changeover the starting set is on and the previous has ended', () => {
    const [column] = createTimetable(ONE_ROOM).columns;
    const nowMs = Date.parse(convertToInstant('01:00'));

    expect(column.sets.map(set => getSetStatus(set, column, nowMs))).toEqual([
      'ended',
      'playing',
      'next',
    ]);
  });

  test('of two sets on now, the followed DJ’s comes first', () => {
    const timetable = createTimetable(TWO_ROOMS, ['B']);

    const [set] = listRemainingSets(
      timetable,
      Date.parse(convertToInstant('01:30')),
    );

    expect(set.name).toBe('B');
  });

  test('the night on which the clocks go back has 02:00 twice', () => {
    const event = buildEventCard({
      endsAt: '2027-10-31T03:00:00+01:00',
      lineup: [buildCardSlot({setStart: '2027-10-31T00:30:00+02:00'})],
    });

    const {hoursMs} = createTimeScale(buildTimetable(event, []).sets, ZONE, 1);

    expect(hoursMs.map(hourMs => formatTime(hourMs, ZONE))).toEqual([
      '01:00',
      '02:00',
      '02:00',
      '03:00',
    ]);
  });
});

describe('reminders', () => {
  const now = new Date(TEST_TIME);

  test('come an hour before doors and 15 minutes before a followed set', () => {
    const event = buildEventCard({lineup: ONE_ROOM});

    const reminders = planReminders([event], ['B'], now);

    expect(
      reminders.map(({displayAtMs, notification}) => [
        formatTime(displayAtMs, ZONE),
        notification.title,
      ]),
    ).toEqual([
      ['22:00', 'Hollow Frequencies opens at 23:00'],
      ['00:45', 'B is on at 01:00'],
    ]);
  });

  test.each([
    ['is cancelled', {status: 'cancelled' as const}],
    ['has no known start', {isStartTimeKnown: false}],
    ['has opened', {startsAt: convertToInstant('19:30')}],
  ])('are not planned for an event that %s', (_, overrides) => {
    expect(planReminders([buildEventCard(overrides)], [], now)).toEqual([]);
  });

  test('stay planned while overdue, so a late alarm is not cancelled', () => {
    const event = buildEventCard({startsAt: convertToInstant('20:30')});

    expect(planReminders([event], [], now)).toHaveLength(1);
  });

  test('keep the soonest when there are more than the phone holds', () => {
    const laterEvents = times(MAX_REMINDER_COUNT, () =>
      buildEventCard({startsAt: '2027-02-01T22:00:00Z'}),
    );
    const event = buildEventCard();

    const reminders = planReminders([...laterEvents, event], [], now);

    expect(reminders).toHaveLength(MAX_REMINDER_COUNT);
    expect(reminders[0].notification.data.eventId).toBe(event.id);
  });
});
