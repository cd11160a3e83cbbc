import {useDjProfile} from '../../api/djs';
import {ProfileLoader} from '../../components/profiles/ProfileLoader';
import type {RootScreenProps} from '../../utils';
import {BlockedDj} from './components/BlockedDj';
import {DjProfileContent} from './components/DjProfileContent';

export function DjProfileScreen({route}: RootScreenProps<'DjProfile'>) {
  const query = useDjProfile(route.params.djId);
  return (
    <ProfileLoader
      query={query}
      notFound={{icon: 'account-off-outline', title: 'This DJ isn’t listed'}}>
      {dj =>
        dj.isBlocked ? (
          <BlockedDj dj={dj} />
        ) : (
          <DjProfileContent key={dj.id} dj={dj} profileQuery={query} />
        )
      }
    </ProfileLoader>
  );
}
