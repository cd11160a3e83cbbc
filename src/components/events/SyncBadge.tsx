import type {EventCard} from '../../api/generated';
import {useSaveState} from '../../api/library';
import {Badge} from '../basics/Badge';

/** Renders nothing unless a change to the event's saved state is queued. */
export function SyncBadge({event}: {event: EventCard}) {
  const {isPending} = useSaveState(event);
  return isPending ? (
    <Badge tone="warning" icon="sync" label="Waiting to sync" />
  ) : null;
}
