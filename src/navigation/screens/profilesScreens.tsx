import {BrandProfileScreen} from '../../features/brands/BrandProfileScreen';
import {DjProfileScreen} from '../../features/djs/DjProfileScreen';
import {VenueProfileScreen} from '../../features/venues/VenueProfileScreen';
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
    <RootStack.Screen name="BrandProfile" component={BrandProfileScreen} />
    <RootStack.Screen name="VenueProfile" component={VenueProfileScreen} />
  </>
);
