import {useNavigation} from '@react-navigation/native';

import type {BrandSummary} from '../../api/generated';
import {joinDetails} from '../../utils';
import {BrandLogo} from '../artwork/Avatar';
import {BRAND_KIND_LABELS} from '../brands/brandKinds';
import {ListRow, type ListRowProps} from '../lists/ListRow';
import {FollowButton} from './FollowButton';

type BrandRowProps = Partial<ListRowProps> & {brand: BrandSummary};

/** Opens the brand's profile. `rowProps` replace any part of the default row. */
export function BrandRow({brand, ...rowProps}: BrandRowProps) {
  const {id, name, logoUrl} = brand;
  const navigation = useNavigation();
  return (
    <ListRow
      isFlush
      leading={<BrandLogo id={id} name={name} url={logoUrl} size={48} />}
      title={name}
      subtitle={joinDetails(BRAND_KIND_LABELS[brand.kind], brand.cityName)}
      trailing={<FollowButton targetType="brand" targetId={id} name={name} />}
      onPress={() => navigation.navigate('BrandProfile', {brandId: id})}
      {...rowProps}
    />
  );
}
