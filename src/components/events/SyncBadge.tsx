import type {EventCard} from '../../api/generated';
import {useSaveState} from '../../api/library';
import {useDebouncedValue} from '../../utils';
import {Badge} from '../basics/Badge';

/** A write that the server accepts within this time never shows the badge. */
const DISPLAY_DELAY_MS = 600;

/** Renders nothing unless a change to the event's saved state is queued. */
export function SyncBadge({event}: {event: EventCard}) {
  const {isPending} = useSaveState(event);
  const isDelayed = useDebouncedValue(isPending, DISPLAY_DELAY_MS);
  return isPending && isDelayed ? (
    <Badge tone="warning" icon="sync" label="Waiting to sync" />
  ) : null;
}
