import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {SignInCodeScreen} from '../features/auth/SignInCodeScreen';
import {WelcomeScreen} from '../features/auth/WelcomeScreen';
import {BrandProfileScreen} from '../features/brands/BrandProfileScreen';
import {ClaimDjScreen} from '../features/claims/ClaimDjScreen';
import {ClaimStatusScreen} from '../features/claims/ClaimStatusScreen';
import {DjProfileScreen} from '../features/djs/DjProfileScreen';
import {PostClipScreen} from '../features/djStudio/clips/PostClipScreen';
import {StudioClipsScreen} from '../features/djStudio/clips/StudioClipsScreen';
import {DjStudioScreen} from '../features/djStudio/DjStudioScreen';
import {AddDjEventScreen} from '../features/djStudio/lineups/AddDjEventScreen';
import {JoinLineupScreen} from '../features/djStudio/lineups/JoinLineupScreen';
import {StudioLineupsScreen} from '../features/djStudio/lineups/StudioLineupsScreen';
import {AddTrackScreen} from '../features/djStudio/music/AddTrackScreen';
import {MixEditorScreen} from '../features/djStudio/music/MixEditorScreen';
import {StudioMixesScreen} from '../features/djStudio/music/StudioMixesScreen';
import {StudioTracksScreen} from '../features/djStudio/music/StudioTracksScreen';
import {EditDjProfileScreen} from '../features/djStudio/profile/EditDjProfileScreen';
import {FlagDuplicateDjScreen} from '../features/djStudio/profile/FlagDuplicateDjScreen';
import {EventDetailScreen} from '../features/events/EventDetailScreen';
import {FlyerScreen} from '../features/events/FlyerScreen';
import {ClipViewerScreen} from '../features/feed/ClipViewerScreen';
import {AddLinkedSourceScreen} from '../features/linkedSources/AddLinkedSourceScreen';
import {LinkedSourceDetailScreen} from '../features/linkedSources/LinkedSourceDetailScreen';
import {LinkedSourcesScreen} from '../features/linkedSources/LinkedSourcesScreen';
import {BlockedAccountsScreen} from '../features/moderation/BlockedAccountsScreen';
import {ClaimReviewScreen} from '../features/moderation/ClaimReviewScreen';
import {ContentReviewScreen} from '../features/moderation/ContentReviewScreen';
import {ModerationLogScreen} from '../features/moderation/ModerationLogScreen';
import {ModeratorQueueScreen} from '../features/moderation/ModeratorQueueScreen';
import {NotificationSettingsScreen} from '../features/notifications/NotificationSettingsScreen';
import {NotificationsScreen} from '../features/notifications/NotificationsScreen';
import {DiscoverDjsScreen} from '../features/onboarding/DiscoverDjsScreen';
import {OnboardingScreen} from '../features/onboarding/OnboardingScreen';
import {BrandEditorScreen} from '../features/promoterStudio/BrandEditorScreen';
import {EventEditorScreen} from '../features/promoterStudio/EventEditorScreen';
import {ManagedEventScreen} from '../features/promoterStudio/ManagedEventScreen';
import {PromoterStudioScreen} from '../features/promoterStudio/PromoterStudioScreen';
import {GenreDetailScreen} from '../features/search/GenreDetailScreen';
import {SearchGroupScreen} from '../features/search/SearchGroupScreen';
import {CalendarFeedScreen} from '../features/settings/CalendarFeedScreen';
import {CityPickerScreen} from '../features/settings/CityPickerScreen';
import {EditGenresScreen} from '../features/settings/EditGenresScreen';
import {EditNameScreen} from '../features/settings/EditNameScreen';
import {FollowingScreen} from '../features/settings/FollowingScreen';
import {ProfileScreen} from '../features/settings/ProfileScreen';
import {RolesScreen} from '../features/settings/RolesScreen';
import {TonightScreen} from '../features/tonight/TonightScreen';
import {VenueProfileScreen} from '../features/venues/VenueProfileScreen';
import type {RootStackParamList} from '../utils';
import {MainTabs} from './MainTabs';

export const Stack = createNativeStackNavigator<RootStackParamList>();

/** The first screen of each group is its initial route. */
export const SCREEN_GROUPS = {
  signedOut: (
    <>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    </>
  ),
  onboarding: <Stack.Screen name="Onboarding" component={OnboardingScreen} />,
  main: (
    <>
      <Stack.Screen name="Tabs" component={MainTabs} />

      <Stack.Screen name="EventDetail" component={EventDetailScreen} />
      <Stack.Screen name="Flyer" component={FlyerScreen} />
      <Stack.Screen name="ClipViewer" component={ClipViewerScreen} />
      <Stack.Screen name="Tonight" component={TonightScreen} />

      <Stack.Screen name="DjProfile" component={DjProfileScreen} />
      <Stack.Screen name="BrandProfile" component={BrandProfileScreen} />
      <Stack.Screen name="VenueProfile" component={VenueProfileScreen} />
      <Stack.Screen name="GenreDetail" component={GenreDetailScreen} />
      <Stack.Screen name="SearchGroup" component={SearchGroupScreen} />

      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen
        name="NotificationSettings"
        component={NotificationSettingsScreen}
      />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="EditName" component={EditNameScreen} />
      <Stack.Screen name="EditGenres" component={EditGenresScreen} />
      <Stack.Screen name="Following" component={FollowingScreen} />
      <Stack.Screen name="Roles" component={RolesScreen} />
      <Stack.Screen name="CalendarFeed" component={CalendarFeedScreen} />
      <Stack.Screen name="DiscoverDjs" component={DiscoverDjsScreen} />
      <Stack.Screen name="CityPicker" component={CityPickerScreen} />
      <Stack.Screen name="BlockedAccounts" component={BlockedAccountsScreen} />

      <Stack.Screen name="DjStudio" component={DjStudioScreen} />
      <Stack.Screen name="EditDjProfile" component={EditDjProfileScreen} />
      <Stack.Screen name="FlagDuplicateDj" component={FlagDuplicateDjScreen} />
      <Stack.Screen name="StudioClips" component={StudioClipsScreen} />
      <Stack.Screen name="PostClip" component={PostClipScreen} />
      <Stack.Screen name="StudioLineups" component={StudioLineupsScreen} />
      <Stack.Screen name="JoinLineup" component={JoinLineupScreen} />
      <Stack.Screen name="AddDjEvent" component={AddDjEventScreen} />
      <Stack.Screen name="StudioMixes" component={StudioMixesScreen} />
      <Stack.Screen name="MixEditor" component={MixEditorScreen} />
      <Stack.Screen name="StudioTracks" component={StudioTracksScreen} />
      <Stack.Screen name="AddTrack" component={AddTrackScreen} />
      <Stack.Screen name="LinkedSources" component={LinkedSourcesScreen} />
      <Stack.Screen
        name="LinkedSourceDetail"
        component={LinkedSourceDetailScreen}
      />
      <Stack.Screen name="AddLinkedSource" component={AddLinkedSourceScreen} />

      <Stack.Screen name="PromoterStudio" component={PromoterStudioScreen} />
      <Stack.Screen name="ManagedEvent" component={ManagedEventScreen} />
      <Stack.Screen name="EventEditor" component={EventEditorScreen} />
      <Stack.Screen name="BrandEditor" component={BrandEditorScreen} />

      <Stack.Screen name="ClaimDj" component={ClaimDjScreen} />
      <Stack.Screen name="ClaimStatus" component={ClaimStatusScreen} />
      <Stack.Screen name="ModeratorQueue" component={ModeratorQueueScreen} />
      <Stack.Screen name="ClaimReview" component={ClaimReviewScreen} />
      <Stack.Screen name="ContentReview" component={ContentReviewScreen} />
      <Stack.Screen name="ModerationLog" component={ModerationLogScreen} />
    </>
  ),
};
