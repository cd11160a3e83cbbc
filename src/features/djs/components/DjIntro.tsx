import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useMixes} from '../../../api/djStudio';
import type {DjMix, DjProfile} from '../../../api/generated';
import {useGenreNames} from '../../../api/genres';
import {AppText, Banner, Button, VerifiedMark} from '../../../components';
import {FollowButton} from '../../../components/follows/FollowButton';
import {EqualColumns} from '../../../components/layout/EqualColumns';
import {ProfileDescription} from '../../../components/profiles/ProfileDescription';
import {ProfileName} from '../../../components/profiles/ProfileName';
import {spacing} from '../../../theme';
import {formatCount, joinDetails} from '../../../utils';
import {useMixControl} from '../useMixControl';

const VERIFIED_MARK_SIZE = 26;

/** The name, genres, bio and main actions. */
export function DjIntro({dj}: {dj: DjProfile}) {
  const navigation = useNavigation();
  const genreNames = useGenreNames(dj.genreIds);
  const latestMix = useMixes(dj.id).data?.at(0);

  return (
    <View>
      <View style={styles.nameRow}>
        <ProfileName
          name={dj.name}
          variant="displayLarge"
          reservedWidth={VERIFIED_MARK_SIZE + spacing.sm}
        />
        {dj.isClaimed && <VerifiedMark size={VERIFIED_MARK_SIZE} />}
      </View>
      <AppText variant="caption" color="textSecondary">
        {joinDetails(
          ...genreNames,
          dj.followerCount > 0 && formatCount(dj.followerCount, 'follower'),
        )}
      </AppText>
      {dj.aliases.length > 0 && (
        <AppText variant="caption" color="textSecondary">
          {`Also known as ${dj.aliases.join(', ')}`}
        </AppText>
      )}
      <ProfileDescription text={dj.bio} />
      <EqualColumns style={styles.actions}>
        {dj.isOwner ? (
          <Button
            label="Edit page"
            icon="pencil-outline"
            size="medium"
            accessibilityHint="Opens DJ Studio"
            onPress={() => navigation.navigate('DjStudio')}
          />
        ) : (
          <FollowButton
            targetType="dj"
            targetId={dj.id}
            name={dj.name}
            size="medium"
          />
        )}
        {latestMix && <LatestMixButton dj={dj} mix={latestMix} />}
      </EqualColumns>
      {!dj.isClaimed && <ClaimPrompt dj={dj} />}
    </View>
  );
}

function LatestMixButton({dj, mix}: {dj: DjProfile; mix: DjMix}) {
  const {isPlaying, toggle} = useMixControl(dj, mix);
  const playbackIcon = isPlaying ? 'pause' : 'play';
  return (
    <Button
      label={isPlaying ? 'Pause mix' : 'Latest mix'}
      icon={mix.isPlayable ? playbackIcon : 'open-in-new'}
      variant="neutral"
      size="medium"
      onPress={toggle}
      style={styles.mixButton}
    />
  );
}

function ClaimPrompt({dj}: {dj: DjProfile}) {
  const navigation = useNavigation();
  const claimId = dj.myPendingClaimId;
  return claimId ? (
    <Banner
      tone="warning"
      icon="clock-outline"
      title="Claim pending"
      message="We’ll tell you once it’s reviewed."
      action={{
        label: 'View claim',
        onPress: () => navigation.navigate('ClaimStatus', {claimId}),
      }}
      style={styles.claim}
    />
  ) : (
    <Button
      label="Claim this page"
      icon="check-decagram-outline"
      variant="neutral"
      size="medium"
      onPress={() => navigation.navigate('ClaimDj', {djId: dj.id})}
      style={styles.claim}
    />
  );
}

const styles = StyleSheet.create({
  nameRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
  actions: {marginTop: 14},
  mixButton: {paddingHorizontal: spacing.sm},
  claim: {marginTop: spacing.buttonGap},
});
