import {subDays} from 'date-fns/subDays';

import type {InboxItem} from '../../api/generated';
import {buildInboxRows} from './inboxRows';

/** A Friday, at noon in the device's time zone. */
const NOW = new Date(2027, 0, 15, 12);

function buildItem(ageInDays: number): InboxItem {
  return {
    id: `notification-${ageInDays}`,
    kind: 'new_event',
    segments: [],
    createdAt: subDays(NOW, ageInDays).toISOString(),
    isRead: false,
    event: null,
    dj: null,
    brand: null,
    claimId: null,
  };
}

test('only the first row of a section has its title', () => {
  const rows = buildInboxRows([0, 1, 6, 7].map(buildItem), NOW);

  expect(rows.map(row => row.sectionTitle)).toEqual([
    'Today',
    'This week',
    null,
    'Earlier',
  ]);
});

test.each([
  [1, 'Yesterday'],
  [6, 'Saturday'],
  [7, '8 Jan'],
])('an item that is %d days old reads "%s"', (ageInDays, expectedText) => {
  const [row] = buildInboxRows([buildItem(ageInDays)], NOW);

  expect(row.timeText).toBe(expectedText);
});
