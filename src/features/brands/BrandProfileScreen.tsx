import {useBrand} from '../../api/brands';
import {BlockedProfile} from '../../components/profiles/BlockedProfile';
import {ProfileLoader} from '../../components/profiles/ProfileLoader';
import type {RootScreenProps} from '../../utils';
import {BrandProfileContent} from './components/BrandProfileContent';

export function BrandProfileScreen({route}: RootScreenProps<'BrandProfile'>) {
  const query = useBrand(route.params.brandId);
  return (
    <ProfileLoader
      query={query}
      notFound={{icon: 'tag-off-outline', title: 'This brand isn’t listed'}}>
      {brand =>
        brand.isBlocked ? (
          <BlockedProfile targetType="brand" profile={brand} />
        ) : (
          <BrandProfileContent key={brand.id} brand={brand} />
        )
      }
    </ProfileLoader>
  );
}
