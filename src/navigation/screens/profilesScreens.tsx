import {DjProfileScreen} from '../../features/djs/DjProfileScreen';
import {RootStack} from '../navigators';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      DjProfile: {djId: string};
      BrandProfile: {brandId: string};
      VenueProfile: {venueId: string};
    }
  }
}

export const profilesScreens = (
  <>
    <RootStack.Screen name="DjProfile" component={DjProfileScreen} />
  </>
);
