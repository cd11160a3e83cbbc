import uniqBy from 'lodash/uniqBy';
import type {EventCard} from '../../api/generated';
import {AvatarStack} from '../artwork/AvatarStack';

type LineupAvatarsProps = {
  event: EventCard;
  size?: number;
  maxCount?: number;
  hasOverflowCount?: boolean;
};

export function LineupAvatars({event, ...stackProps}: LineupAvatarsProps) {
  const avatars = uniqBy(event.lineup, slot => slot.djId).map(slot => ({
    id: slot.djId,
    name: slot.name,
    url: slot.photoThumbUrl,
  }));
  return <AvatarStack avatars={avatars} {...stackProps} />;
}
