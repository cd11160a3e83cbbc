import {StackActions} from '@react-navigation/native';

/** The fields that an inbox item, a push and a reminder have in common. */
interface NotificationTarget {
  kind?: string;
  eventId?: string | null;
  claimId?: string | null;
}

/** Returns the action that opens the screen that a notification is about. */
export function createOpenAction({kind, eventId, claimId}: NotificationTarget) {
  if (claimId) {
    return StackActions.push('ClaimStatus', {claimId});
  }
  switch (kind) {
    case 'reminder':
    case 'set_times_changed':
      return StackActions.push('Tonight', {eventId});
    case 'slot_requested':
      return StackActions.push('ManagedEvent', {eventId});
    case 'slot_added':
    case 'clip_live':
    case 'clip_failed':
      return StackActions.push('DjStudio');
    default:
      return eventId
        ? StackActions.push('EventDetail', {eventId})
        : StackActions.push('Notifications');
  }
}
