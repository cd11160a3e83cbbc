import {StyleSheet, View} from 'react-native';

import type {
  InboxItem,
  NotificationEvent,
  NotificationKind,
} from '../../../api/generated';
import {Avatar, Icon, IconTile, type IconName} from '../../../components';
import {EventFlyer} from '../../../components/events/EventFlyer';
import {colors, radii, tones, type Tone} from '../../../theme';

export const ARTWORK_SIZE = 48;
const MARK_SIZE = 24;

const KIND_MARKS: Record<NotificationKind, {icon: IconName; tone: Tone}> = {
  new_event: {icon: 'plus-thick', tone: 'accent'},
  event_cancelled: {icon: 'close-thick', tone: 'danger'},
  event_reinstated: {icon: 'check-bold', tone: 'success'},
  event_moved: {icon: 'swap-horizontal-bold', tone: 'warning'},
  set_times_changed: {icon: 'clock-outline', tone: 'tonight'},
  slot_added: {icon: 'plus-thick', tone: 'accent'},
  slot_requested: {icon: 'help', tone: 'warning'},
  slot_confirmed: {icon: 'check-bold', tone: 'success'},
  slot_rejected: {icon: 'close-thick', tone: 'danger'},
  slot_declined: {icon: 'minus-thick', tone: 'danger'},
  claim_approved: {icon: 'check-bold', tone: 'success'},
  claim_rejected: {icon: 'close-thick', tone: 'danger'},
  clip_live: {icon: 'play', tone: 'success'},
  clip_failed: {icon: 'exclamation-thick', tone: 'danger'},
};

/** The DJ, brand or flyer of `item`, with a mark for what happened. */
export function InboxArtwork({item}: {item: InboxItem}) {
  // A newer server may send a kind that this version does not know.
  const {icon, tone} = KIND_MARKS[item.kind] ?? KIND_MARKS.new_event;
  const {text, tint} = tones[tone];
  return (
    <View>
      <SubjectImage item={item} />
      <View style={[styles.mark, {backgroundColor: colors[tint]}]}>
        <Icon name={icon} size={13} color={text} />
      </View>
    </View>
  );
}

export function InboxFlyer(props: {event: NotificationEvent; width: number}) {
  return <EventFlyer {...props} radius={radii.badge} />;
}

function SubjectImage({item: {dj, brand, event}}: {item: InboxItem}) {
  const actor = dj ?? brand;
  if (actor) {
    return (
      <Avatar
        id={actor.id}
        name={actor.name}
        url={actor.imageUrl}
        size={ARTWORK_SIZE}
        shape={dj ? 'circle' : 'rounded'}
      />
    );
  }
  return event ? (
    <InboxFlyer event={event} width={ARTWORK_SIZE} />
  ) : (
    <IconTile icon="bell-outline" size={ARTWORK_SIZE} />
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    right: -6,
    bottom: -4,
    alignItems: 'center',
    justifyContent: 'center',
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.background,
  },
});
