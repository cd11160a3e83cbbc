import {useDjProfile} from '../../api/djs';
import {BlockedProfile} from '../../components/profiles/BlockedProfile';
import {ProfileLoader} from '../../components/profiles/ProfileLoader';
import type {RootScreenProps} from '../../utils';
import {DjProfileContent} from './components/DjProfileContent';

export function DjProfileScreen({route}: RootScreenProps<'DjProfile'>) {
  const query = useDjProfile(route.params.djId);
  return (
    <ProfileLoader
      query={query}
      notFound={{icon: 'account-off-outline', title: 'This DJ isn’t listed'}}>
      {dj =>
        dj.isBlocked ? (
          <BlockedProfile targetType="dj" profile={dj} />
        ) : (
          <DjProfileContent key={dj.id} dj={dj} profileQuery={query} />
        )
      }
    </ProfileLoader>
  );
}
