import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';

import type {InboxItem} from '../../api/generated';
import {formatRelativeTime} from '../../utils';

export interface InboxRowData {
  item: InboxItem;
  /** Set on the first row of each section. */
  sectionTitle: string | null;
  timeText: string;
}

/** Groups `items`, which are newest first, by the device's calendar. */
export function buildInboxRows(items: InboxItem[], now: Date): InboxRowData[] {
  const ages = items.map(item => describeAge(item.createdAt, now));
  return items.map((item, index) => {
    const {section, timeText} = ages[index];
    const isFirstInSection = section !== ages[index - 1]?.section;
    return {item, timeText, sectionTitle: isFirstInSection ? section : null};
  });
}

function describeAge(createdAt: string, now: Date) {
  const dayCount = differenceInCalendarDays(now, createdAt);
  if (dayCount < 1) {
    return {section: 'Today', timeText: formatRelativeTime(createdAt, now)};
  }
  if (dayCount < 7) {
    const timeText = dayCount === 1 ? 'Yesterday' : format(createdAt, 'EEEE');
    return {section: 'This week', timeText};
  }
  return {section: 'Earlier', timeText: format(createdAt, 'd MMM')};
}
