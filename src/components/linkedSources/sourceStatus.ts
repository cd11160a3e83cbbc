import type {LinkedSource} from '../../api/imports';
import type {Tone} from '../../theme';
import {
  formatCount,
  formatRelativeTime,
  joinDetails,
  type Instant,
} from '../../utils';
import {formatUrl} from '../../utils/urls';
import type {IconName} from '../basics/Icon';

interface SourceStatus {
  icon: IconName;
  tone: Tone;
  summary: string;
}

/** The query is left out, since it often holds a calendar's secret. */
export function getSourceName({url, fileName}: LinkedSource): string {
  return fileName ?? formatUrl((url ?? '').split('?')[0]);
}

export function getSourceStatus(
  source: LinkedSource,
  now: Instant,
): SourceStatus {
  const isFile = source.url === null;
  if (source.isSyncing) {
    return {
      icon: 'sync',
      tone: 'accent',
      summary: isFile ? 'Importing…' : 'Syncing…',
    };
  }
  if (source.state === 'failing') {
    return {
      icon: 'alert-outline',
      tone: 'danger',
      summary: source.isUnsupported
        ? 'Can’t read this site'
        : `Started failing ${formatAge(source.failingSince ?? now, now)}`,
    };
  }
  const hasEvents = source.eventCount > 0;
  const age = formatAge(source.lastSyncAt ?? now, now);
  return {
    icon: hasEvents ? 'check-bold' : 'calendar-search',
    tone: hasEvents ? 'success' : 'warning',
    summary: joinDetails(
      `${isFile ? 'Imported' : 'Synced'} ${age}`,
      hasEvents ? formatCount(source.eventCount, 'gig') : 'No gigs',
    ),
  };
}

export function formatAge(instant: Instant, now: Instant): string {
  return formatRelativeTime(instant, now).replace('Just now', 'just now');
}
