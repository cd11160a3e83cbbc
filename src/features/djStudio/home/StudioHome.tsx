import {useNavigation} from '@react-navigation/native';
import {useQueryClient, type UseQueryResult} from '@tanstack/react-query';
import {StyleSheet, View} from 'react-native';

import type {DjStudio, OwnDj} from '../../../api/generated';
import {
  AppText,
  Avatar,
  Button,
  HeaderBackdrop,
  ListGroup,
  ListRow,
  ScrollScreen,
  SectionHeader,
  StackHeader,
  VerifiedMark,
} from '../../../components';
import {EqualColumns} from '../../../components/layout/EqualColumns';
import {LinkedSourcesSection} from '../../../components/linkedSources/LinkedSourcesSection';
import {OfflineBanner} from '../../../components/shell/OfflineBanner';
import {spacing} from '../../../theme';
import {formatCount, joinDetails} from '../../../utils';
import {ClipsSection} from '../clips/ClipsSection';
import {LineupsSection} from '../lineups/LineupsSection';

type StudioHomeProps = {dj: OwnDj; studioQuery: UseQueryResult<DjStudio>};

export function StudioHome({dj, studioQuery}: StudioHomeProps) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const params = {djId: dj.id};

  return (
    <ScrollScreen
      backdrop={<HeaderBackdrop id={dj.id} url={dj.photoThumbUrl} />}
      header={
        <StackHeader
          isOverArtwork
          trailing={
            <Button
              label="View page"
              variant="neutral"
              size="small"
              onPress={() => navigation.navigate('DjProfile', params)}
            />
          }
        />
      }
      onRefresh={() => queryClient.refetchQueries({type: 'active'})}>
      <StudioTitle dj={dj} />
      <EqualColumns style={styles.actions}>
        <Button
          label="Post a clip"
          icon="plus"
          size="medium"
          onPress={() => navigation.navigate('PostClip', params)}
          style={styles.action}
        />
        <Button
          label="Edit profile"
          variant="neutral"
          size="medium"
          onPress={() => navigation.navigate('EditDjProfile', {dj})}
          style={styles.action}
        />
      </EqualColumns>
      <OfflineBanner query={studioQuery} style={styles.banner} />
      <ClipsSection djId={dj.id} />
      <LinkedSourcesSection djId={dj.id} />
      <LineupsSection djId={dj.id} />
      <SectionHeader title="Your page" variant="title" />
      <ListGroup>
        <ListRow
          icon="music-note-outline"
          title="Track previews"
          value={dj.trackCount > 0 ? String(dj.trackCount) : 'Add'}
          onPress={() => navigation.navigate('StudioTracks', {dj})}
        />
        <ListRow
          icon="headphones"
          title="Mixes"
          value={dj.mixCount > 0 ? String(dj.mixCount) : 'Add'}
          onPress={() => navigation.navigate('StudioMixes', params)}
        />
        <ListRow
          icon="account-multiple-outline"
          title="Flag a duplicate page"
          onPress={() =>
            navigation.navigate('FlagDuplicateDj', {...params, name: dj.name})
          }
        />
      </ListGroup>
    </ScrollScreen>
  );
}

function StudioTitle({dj}: {dj: OwnDj}) {
  return (
    <View style={styles.title}>
      <Avatar id={dj.id} name={dj.name} url={dj.photoThumbUrl} size={68} />
      <View style={styles.titleText}>
        <View style={styles.name}>
          <AppText
            variant="overlineLarge"
            numberOfLines={1}
            style={styles.nameText}>
            {dj.name}
          </AppText>
          <VerifiedMark size={15} />
        </View>
        <AppText role="heading" variant="display">
          DJ Studio
        </AppText>
        <AppText variant="caption">
          {joinDetails(
            formatCount(dj.followerCount, 'follower'),
            formatCount(dj.liveClipCount, 'clip'),
          )}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.flyerGap,
    marginTop: spacing.sm,
  },
  titleText: {flex: 1},
  name: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  nameText: {flexShrink: 1},
  actions: {marginTop: spacing.lg},
  action: {paddingHorizontal: spacing.sm},
  banner: {marginTop: spacing.lg},
});
