import {EventDetailScreen} from '../../features/events/EventDetailScreen';
import {FlyerScreen} from '../../features/events/FlyerScreen';
import {ClipViewerScreen} from '../../features/feed/ClipViewerScreen';
import {RootStack} from '../navigators';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      EventDetail: {eventId: string; section?: 'lineup'};
      ClipViewer: {djId: string; clipId: string};
      Flyer: {url: string; title: string};
    }
  }
}

export const eventsScreens = (
  <>
    <RootStack.Screen name="EventDetail" component={EventDetailScreen} />
    <RootStack.Screen name="ClipViewer" component={ClipViewerScreen} />
    <RootStack.Screen
      name="Flyer"
      component={FlyerScreen}
      options={{animation: 'fade'}}
    />
  </>
);
