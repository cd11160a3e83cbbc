import {useNavigation} from '@react-navigation/native';

import {useOwnedBrands} from '../../../api/brands';
import type {BrandSummary} from '../../../api/generated';
import {
  BrandLogo,
  IconTile,
  ListGroup,
  ListRow,
  QueryContent,
  SectionHeader,
  SkeletonRows,
} from '../../../components';
import {BRAND_KIND_LABELS} from '../../../components/brands/brandKinds';
import {formatCount, joinDetails} from '../../../utils';

export function BrandList() {
  const navigation = useNavigation();
  const brandsQuery = useOwnedBrands();
  const openNewBrand = () => navigation.navigate('BrandEditor');

  function renderBrand({id, name, kind, logoUrl, followerCount}: BrandSummary) {
    return (
      <ListRow
        key={id}
        leading={<BrandLogo id={id} name={name} url={logoUrl} size={44} />}
        title={name}
        subtitle={joinDetails(
          BRAND_KIND_LABELS[kind],
          formatCount(followerCount, 'follower'),
        )}
        onPress={() => navigation.navigate('BrandEditor', {brandId: id})}
      />
    );
  }

  return (
    <>
      <SectionHeader
        title="Brands"
        variant="title"
        action={
          brandsQuery.data?.length
            ? {label: 'New brand', onPress: openNewBrand}
            : undefined
        }
      />
      <QueryContent
        query={brandsQuery}
        skeleton={<SkeletonRows count={1} />}
        isCompact>
        {brands => (
          <ListGroup dividerInset={70}>
            {brands.map(renderBrand)}
            {brands.length === 0 && (
              <ListRow
                leading={<IconTile icon="plus" tone="accent" size={44} />}
                title="Create a brand"
                subtitle="A label, collective or party series that fans can follow."
                onPress={openNewBrand}
              />
            )}
          </ListGroup>
        )}
      </QueryContent>
    </>
  );
}
