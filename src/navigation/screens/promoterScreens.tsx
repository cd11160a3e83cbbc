import {BrandEditorScreen} from '../../features/promoterStudio/BrandEditorScreen';
import {EventEditorScreen} from '../../features/promoterStudio/EventEditorScreen';
import {ManagedEventScreen} from '../../features/promoterStudio/ManagedEventScreen';
import {PromoterStudioScreen} from '../../features/promoterStudio/PromoterStudioScreen';
import {RootStack} from '../navigators';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      PromoterStudio: undefined;
      ManagedEvent: {eventId: string};
      EventEditor: {eventId?: string} | undefined;
      BrandEditor: {brandId?: string} | undefined;
    }
  }
}

export const promoterScreens = (
  <>
    <RootStack.Screen name="PromoterStudio" component={PromoterStudioScreen} />
    <RootStack.Screen name="ManagedEvent" component={ManagedEventScreen} />
    <RootStack.Screen
      name="EventEditor"
      component={EventEditorScreen}
      options={{animation: 'slide_from_bottom'}}
    />
    <RootStack.Screen name="BrandEditor" component={BrandEditorScreen} />
  </>
);
