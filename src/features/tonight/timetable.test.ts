import {buildCardSlot, buildEventCard} from '../../../dev/testing/builders';
import type {CardSlot} from '../../api/generated';
import {formatTime, formatTimeRange} from '../../utils';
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

  test('consecutive sets across midnight do not conflict', () => {
    expect(createTimetable(ONE_ROOM, ['A', 'B', 'C']).conflicts).toEqual([]);
  });

  test('overlapping sets of followed DJs conflict for their overlap', () => {
    const [conflict] = createTimetable(TWO_ROOMS, ['A', 'B']).conflicts;

    expect(formatTimeRange(conflict.startMs, conflict.endMs, ZONE)).toBe(
      '01:00–02:00',
    );
  });

  test('an overlap with an unfollowed DJ is no conflict', () => {
    expect(createTimetable(TWO_ROOMS, ['A']).conflicts).toEqual([]);
  });

  test('followed DJs who play back to back share one set', () => {
    const lineup = ['A', 'B'].map(name =>
      buildSlot(name, '23:00', {b2bGroup: 0}),
    );

    expect(createTimetable(lineup, ['A', 'B'])).toMatchObject({
      sets: [{name: 'A b2b B'}],
      conflicts: [],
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
