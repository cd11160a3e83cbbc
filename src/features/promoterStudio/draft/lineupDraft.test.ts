import {
  createSlot,
  createUnlistedDj,
  mergeSlots,
  moveDj,
  removeSlots,
  type DraftSlot,
} from './draftSlots';
import {
  findConflictingSlot,
  fitPastedTime,
  resolveSet,
  shiftSetTimes,
  sortSlots,
  distributeSetTimes,
} from './setTimes';

const BERLIN = 'Europe/Berlin';
const SCHEDULE = {date: '2027-01-15', startTime: '23:00', endTime: '06:00'};

function buildSlot(
  name: string,
  startTime = '',
  overrides: Partial<DraftSlot> = {},
): DraftSlot {
  return {...createSlot(name, createUnlistedDj(name)), startTime, ...overrides};
}

function describeSlots(slots: DraftSlot[]) {
  return slots.map(
    ({startTime, dj, isB2b}) => `${isB2b ? 'b2b' : startTime} ${dj.name}`,
  );
}

describe('sets typed as 01:00, 23:00 and 03:00 on a 23:00-06:00 event', () => {
  const slots = [
    buildSlot('A', '01:00'),
    buildSlot('B', '23:00'),
    buildSlot('C', '03:00'),
  ];

  test('are ordered from 23:00, with the last two on the next date', () => {
    const starts = sortSlots(slots, SCHEDULE).map(
      slot => resolveSet(slot, SCHEDULE, BERLIN).setStart,
    );

    expect(starts).toEqual([
      new Date('2027-01-15T23:00+01:00'),
      new Date('2027-01-16T01:00+01:00'),
      new Date('2027-01-16T03:00+01:00'),
    ]);
  });

  test('do not conflict', () => {
    expect(slots.filter(slot => findConflictingSlot(slots, slot))).toEqual([]);
  });
});

test('a set at 02:30 on 28 March in Berlin does not exist', () => {
  const schedule = {...SCHEDULE, date: '2027-03-27'};

  const {errors} = resolveSet(buildSlot('A', '02:30'), schedule, BERLIN);

  expect(errors.startTime).toContain('02:30 does not exist on Sun 28 Mar');
});

test.each([
  ['22:00', '', 'startTime'],
  ['06:00', '', 'startTime'],
  ['late', '', 'startTime'],
  ['03:00', '02:00', 'endTime'],
  ['03:00', '06:30', 'endTime'],
  ['', '02:00', 'endTime'],
] as const)(
  'a set from "%s" to "%s" has an invalid %s',
  (start, end, field) => {
    const slot = buildSlot('A', start, {endTime: end});

    expect(resolveSet(slot, SCHEDULE, BERLIN).errors[field]).toBeDefined();
  },
);

test('equal starts conflict in one room, unless they are b2b', () => {
  const slots = [
    buildSlot('A', '23:00'),
    buildSlot('B', '23:00', {isB2b: true}),
    buildSlot('C', '23:00', {room: 'Garden'}),
    buildSlot('D', '23:00', {room: 'Garden'}),
  ];

  expect(slots.map(slot => findConflictingSlot(slots, slot)?.key)).toEqual([
    undefined,
    undefined,
    'D',
    'C',
  ]);
});

test('sets without a time sort last', () => {
  const slots = [buildSlot('A'), buildSlot('B', '03:00')];

  expect(describeSlots(sortSlots(slots, SCHEDULE))).toEqual(['03:00 B', ' A']);
});

test('the event is divided between the sets of each room', () => {
  const slots = [
    buildSlot('A'),
    buildSlot('B', '', {isB2b: true}),
    buildSlot('C'),
    buildSlot('D', '', {room: 'Garden'}),
  ];

  const starts = distributeSetTimes(slots, SCHEDULE).map(
    slot => slot.startTime,
  );

  expect(starts).toEqual(['23:00', '23:00', '02:30', '23:00']);
});

test('sets move with the start of the event', () => {
  const slots = [buildSlot('A', '00:30'), buildSlot('B')];

  expect(describeSlots(shiftSetTimes(slots, '23:00', '22:00'))).toEqual([
    '23:30 A',
    ' B',
  ]);
});

test.each([
  ['11:00', '23:00'],
  ['12:30', '00:30'],
  ['01:00', '01:00'],
  ['14:00', '14:00'],
])('the pasted time %s becomes %s', (time, expectedTime) => {
  expect(fitPastedTime(time, SCHEDULE)).toBe(expectedTime);
});

test('a moved DJ takes the time of the new index', () => {
  const slots = [buildSlot('A', '23:00'), buildSlot('B', '01:00')];

  expect(describeSlots(moveDj(slots, 1, 0))).toEqual(['23:00 B', '01:00 A']);
});

test('the partner of a removed b2b DJ keeps the set alone', () => {
  const slots = [
    buildSlot('A', '23:00'),
    buildSlot('B', '01:00'),
    buildSlot('C', '01:00', {isB2b: true}),
  ];

  expect(describeSlots(removeSlots(slots, slot => slot.key === 'B'))).toEqual([
    '23:00 A',
    '01:00 C',
  ]);
});

test('a merged slot with a time replaces the slot of the same DJ', () => {
  const merged = mergeSlots([buildSlot('A')], [buildSlot('A', '01:00')]);

  expect(describeSlots(merged)).toEqual(['01:00 A']);
});

test('a merged slot without a time is ignored for a listed DJ', () => {
  const merged = mergeSlots([buildSlot('A', '23:00')], [buildSlot('A')]);

  expect(describeSlots(merged)).toEqual(['23:00 A']);
});
