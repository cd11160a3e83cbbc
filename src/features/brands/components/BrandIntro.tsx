import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import type {BrandDetail} from '../../../api/generated';
import {AppText, BrandLogo, Button} from '../../../components';
import {BRAND_KIND_LABELS} from '../../../components/brands/brandKinds';
import {FollowButton} from '../../../components/follows/FollowButton';
import {ProfileDescription} from '../../../components/profiles/ProfileDescription';
import {ProfileName} from '../../../components/profiles/ProfileName';
import {spacing} from '../../../theme';
import {formatCount, joinDetails} from '../../../utils';

export function BrandIntro({brand}: {brand: BrandDetail}) {
  const navigation = useNavigation();
  const {id, name, followerCount} = brand;
  return (
    <View>
      <View style={styles.logoRow}>
        <BrandLogo id={id} name={name} url={brand.logoUrl} size={78} />
        {brand.isOwner ? (
          <Button
            label="Edit brand"
            icon="pencil-outline"
            size="medium"
            onPress={() => navigation.navigate('BrandEditor', {brandId: id})}
          />
        ) : (
          <FollowButton
            targetType="brand"
            targetId={id}
            name={name}
            size="medium"
            style={styles.follow}
          />
        )}
      </View>
      <ProfileName name={name} />
      <AppText variant="caption" color="textSecondary" style={styles.details}>
        {joinDetails(
          BRAND_KIND_LABELS[brand.kind],
          brand.cityName,
          followerCount > 0 && formatCount(followerCount, 'follower'),
        )}
      </AppText>
      <ProfileDescription text={brand.description} />
    </View>
  );
}

const styles = StyleSheet.create({
  logoRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.buttonGap,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    marginBottom: spacing.buttonGap,
  },
  follow: {minWidth: 138},
  details: {marginTop: spacing.xs},
});
