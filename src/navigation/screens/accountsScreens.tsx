import {SignInCodeScreen} from '../../features/auth/SignInCodeScreen';
import {WelcomeScreen} from '../../features/auth/WelcomeScreen';
import {DiscoverDjsScreen} from '../../features/onboarding/DiscoverDjsScreen';
import {OnboardingScreen} from '../../features/onboarding/OnboardingScreen';
import {CalendarFeedScreen} from '../../features/settings/CalendarFeedScreen';
import {CityPickerScreen} from '../../features/settings/CityPickerScreen';
import {EditGenresScreen} from '../../features/settings/EditGenresScreen';
import {EditNameScreen} from '../../features/settings/EditNameScreen';
import {FollowingScreen} from '../../features/settings/FollowingScreen';
import {ProfileScreen} from '../../features/settings/ProfileScreen';
import {RolesScreen} from '../../features/settings/RolesScreen';
import {RootStack} from '../navigators';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Welcome: {token?: string} | undefined;
      SignInCode: {email: string};
      Onboarding: undefined;
      Profile: undefined;
      EditName: undefined;
      EditGenres: undefined;
      Following: undefined;
      Roles: undefined;
      CalendarFeed: undefined;
      DiscoverDjs: undefined;
      CityPicker: {isHomeCity?: boolean} | undefined;
    }
  }
}

export const signedOutScreens = (
  <>
    <RootStack.Screen name="Welcome" component={WelcomeScreen} />
    <RootStack.Screen name="SignInCode" component={SignInCodeScreen} />
  </>
);

export const onboardingScreens = (
  <RootStack.Screen name="Onboarding" component={OnboardingScreen} />
);

export const accountScreens = (
  <>
    <RootStack.Screen name="Profile" component={ProfileScreen} />
    <RootStack.Screen name="EditName" component={EditNameScreen} />
    <RootStack.Screen name="EditGenres" component={EditGenresScreen} />
    <RootStack.Screen name="Following" component={FollowingScreen} />
    <RootStack.Screen name="Roles" component={RolesScreen} />
    <RootStack.Screen name="CalendarFeed" component={CalendarFeedScreen} />
    <RootStack.Screen name="DiscoverDjs" component={DiscoverDjsScreen} />
    <RootStack.Screen
      name="CityPicker"
      component={CityPickerScreen}
      options={{animation: 'slide_from_bottom'}}
    />
  </>
);
