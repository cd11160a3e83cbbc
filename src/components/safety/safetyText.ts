import type {
  ContentReference,
  ReportReason,
  ReportTargetType,
} from '../../api/generated';
import type {IconName} from '../basics/Icon';

/** `name` is the event's title or the brand's or DJ's name, also for a clip. */
export type NamedContent = ContentReference & {name: string};

export const MAX_REASON_LENGTH = 500;

export const CONTENT_TYPES: Record<
  ReportTargetType,
  {noun: string; label: string; icon: IconName}
> = {
  clip: {noun: 'clip', label: 'Clip', icon: 'play-box-outline'},
  dj: {noun: 'page', label: 'DJ page', icon: 'account-music-outline'},
  event: {noun: 'event', label: 'Event', icon: 'calendar-blank-outline'},
  brand: {noun: 'brand', label: 'Brand', icon: 'label-outline'},
};

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam or scam',
  abuse: 'Hate or harassment',
  explicit: 'Sexual or violent content',
  impersonation: 'Pretending to be someone else',
  copyright: 'Used without permission',
  incorrect: 'Wrong information',
  duplicate: 'Duplicate',
  other: 'Something else',
};

const REASONS_BY_TYPE: Record<ReportTargetType, ReportReason[]> = {
  clip: ['explicit', 'abuse', 'copyright', 'spam', 'other'],
  dj: ['impersonation', 'duplicate', 'incorrect', 'abuse', 'spam', 'other'],
  event: ['spam', 'incorrect', 'duplicate', 'abuse', 'explicit', 'other'],
  brand: ['impersonation', 'spam', 'abuse', 'explicit', 'other'],
};

export function getReportReasons(targetType: ReportTargetType): ReportReason[] {
  return REASONS_BY_TYPE[targetType];
}

/** An event's promoter is anonymous, so the event names them. */
export function getOwnerName(
  targetType: ReportTargetType,
  contentName: string,
): string {
  return targetType === 'event'
    ? `the promoter of ${contentName}`
    : contentName;
}
