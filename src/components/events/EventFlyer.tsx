import type {EventCard} from '../../api/generated';
import {Flyer, type FlyerProps} from '../artwork/Flyer';

type EventFlyerProps = Pick<FlyerProps, 'width' | 'radius' | 'style'> & {
  event: Pick<EventCard, 'id' | 'title' | 'nightDate' | 'flyerThumbUrl'>;
};

/** The flyer's thumbnail, for lists and cards. */
export function EventFlyer({event, ...flyerProps}: EventFlyerProps) {
  return (
    <Flyer
      id={event.id}
      title={event.title}
      nightDate={event.nightDate}
      url={event.flyerThumbUrl}
      {...flyerProps}
    />
  );
}
