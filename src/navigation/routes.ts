import type {NavigatorScreenParams} from '@react-navigation/native';
import type {ContentReference, DjMix, OwnDj} from '../api/generated';
import type {RowGroup} from '../features/search/components/resultRows';
import type {SourceKind} from '../features/linkedSources/sourceForm';

export type TabParamList = {
  Feed: undefined;
  Events: undefined;
  Map: undefined;
  Search: undefined;
  Saved: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Welcome: {token?: string} | undefined;
      SignInCode: {email: string};
      Onboarding: undefined;
      Tabs: NavigatorScreenParams<TabParamList> | undefined;

      // Events and clips
      EventDetail: {eventId: string; section?: 'lineup'};
      Flyer: {url: string; title: string};
      ClipViewer: {djId: string; clipId: string};
      Tonight: {eventId: string};

      // Profiles and search
      DjProfile: {djId: string};
      BrandProfile: {brandId: string};
      VenueProfile: {venueId: string};
      GenreDetail: {genreId: string};
      SearchGroup: {group: RowGroup; text: string};

      // Account
      Notifications: undefined;
      NotificationSettings: undefined;
      Profile: undefined;
      EditName: undefined;
      EditGenres: undefined;
      Following: undefined;
      Roles: undefined;
      CalendarFeed: undefined;
      DiscoverDjs: undefined;
      CityPicker: {isHomeCity?: boolean} | undefined;
      BlockedAccounts: undefined;

      // DJ Studio
      DjStudio: undefined;
      /** The form starts from `dj`, and no refetch may replace typed text. */
      EditDjProfile: {dj: OwnDj};
      FlagDuplicateDj: {djId: string; name: string};
      StudioClips: {djId: string};
      PostClip: {djId: string};
      StudioLineups: {djId: string};
      JoinLineup: {djId: string};
      AddDjEvent: undefined;
      StudioMixes: {djId: string};
      MixEditor: {djId: string; mix?: DjMix};
      StudioTracks: {dj: OwnDj};
      AddTrack: {djId: string};
      LinkedSources: {djId: string};
      LinkedSourceDetail: {djId: string; sourceId: string};
      AddLinkedSource: {
        djId: string;
        kind?: SourceKind;
        /** The uploaded source that gets a new version. */
        replacedFile?: {name: string; isOwnSchedule: boolean};
      };

      // Promoter Studio
      PromoterStudio: undefined;
      ManagedEvent: {eventId: string};
      EventEditor: {eventId?: string} | undefined;
      BrandEditor: {brandId?: string} | undefined;

      // Claims and moderation
      ClaimDj: {djId: string};
      ClaimStatus: {claimId: string};
      ModeratorQueue: undefined;
      ClaimReview: {claimId: string};
      ContentReview: ContentReference;
      ModerationLog: undefined;
    }
  }
}
