import type {DjMix, OwnDj} from '../../api/generated';
import {PostClipScreen} from '../../features/djStudio/clips/PostClipScreen';
import {StudioClipsScreen} from '../../features/djStudio/clips/StudioClipsScreen';
import {DjStudioScreen} from '../../features/djStudio/DjStudioScreen';
import {AddDjEventScreen} from '../../features/djStudio/lineups/AddDjEventScreen';
import {JoinLineupScreen} from '../../features/djStudio/lineups/JoinLineupScreen';
import {StudioLineupsScreen} from '../../features/djStudio/lineups/StudioLineupsScreen';
import {AddTrackScreen} from '../../features/djStudio/music/AddTrackScreen';
import {MixEditorScreen} from '../../features/djStudio/music/MixEditorScreen';
import {StudioMixesScreen} from '../../features/djStudio/music/StudioMixesScreen';
import {StudioTracksScreen} from '../../features/djStudio/music/StudioTracksScreen';
import {EditDjProfileScreen} from '../../features/djStudio/profile/EditDjProfileScreen';
import {FlagDuplicateDjScreen} from '../../features/djStudio/profile/FlagDuplicateDjScreen';
import {RootStack} from '../navigators';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      DjStudio: undefined;
      StudioClips: {djId: string};
      StudioLineups: {djId: string};
      StudioMixes: {djId: string};
      StudioTracks: {dj: OwnDj};
      JoinLineup: {djId: string};
      FlagDuplicateDj: {djId: string; name: string};
      AddDjEvent: undefined;
      AddTrack: {djId: string};
      /** The form starts from `dj`, and no refetch may replace typed text. */
      EditDjProfile: {dj: OwnDj};
      MixEditor: {djId: string; mix?: DjMix};
      PostClip: {djId: string};
    }
  }
}

export const djStudioScreens = (
  <>
    <RootStack.Screen name="DjStudio" component={DjStudioScreen} />
    <RootStack.Screen name="StudioClips" component={StudioClipsScreen} />
    <RootStack.Screen name="StudioLineups" component={StudioLineupsScreen} />
    <RootStack.Screen name="StudioMixes" component={StudioMixesScreen} />
    <RootStack.Screen name="StudioTracks" component={StudioTracksScreen} />
    <RootStack.Screen name="JoinLineup" component={JoinLineupScreen} />
    <RootStack.Screen
      name="FlagDuplicateDj"
      component={FlagDuplicateDjScreen}
    />
    <RootStack.Group screenOptions={{animation: 'slide_from_bottom'}}>
      <RootStack.Screen name="AddDjEvent" component={AddDjEventScreen} />
      <RootStack.Screen name="AddTrack" component={AddTrackScreen} />
      <RootStack.Screen name="EditDjProfile" component={EditDjProfileScreen} />
      <RootStack.Screen name="MixEditor" component={MixEditorScreen} />
      <RootStack.Screen name="PostClip" component={PostClipScreen} />
    </RootStack.Group>
  </>
);
