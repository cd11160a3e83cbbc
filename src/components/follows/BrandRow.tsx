import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

import type {BrandSummary} from '../../api/generated';
import {joinDetails} from '../../utils';
import {BrandLogo} from '../artwork/Avatar';
import {BRAND_KIND_LABELS} from '../brands/brandKinds';
import {useIsNarrowLayout} from '../layout/useIsNarrowLayout';
import {ListRow} from '../lists/ListRow';
import {FollowButton} from './FollowButton';

type BrandRowProps = {brand: BrandSummary; title?: ReactNode};

/** Opens the brand's profile. */
export function BrandRow({brand, title = brand.name}: BrandRowProps) {
  const {id, name, logoUrl} = brand;
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  return (
    <ListRow
      isFlush
      leading={<BrandLogo id={id} name={name} url={logoUrl} size={48} />}
      title={title}
      subtitle={joinDetails(
        BRAND_KIND_LABELS[brand.kind],
        !isNarrow && brand.cityName,
      )}
      trailing={<FollowButton targetType="brand" targetId={id} name={name} />}
      onPress={() => navigation.navigate('BrandProfile', {brandId: id})}
    />
  );
}
