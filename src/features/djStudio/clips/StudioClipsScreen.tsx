import chunk from 'lodash/chunk';
import {StyleSheet, View} from 'react-native';

import {useOwnClips} from '../../../api/clips';
import {
  EmptyState,
  PagedList,
  RoundButton,
  Screen,
  StackHeader,
} from '../../../components';
import {OfflineBanner} from '../../../components/shell/OfflineBanner';
import {spacing} from '../../../theme';
import type {RootScreenProps} from '../../../utils';
import {UnsentFileBanner} from '../UnsentFileBanner';
import {CLIP_COLUMN_COUNT, OwnClipRow, OwnClipRowSkeleton} from './OwnClipRow';
import {useClipActions} from './useClipActions';

export function StudioClipsScreen({
  route,
  navigation,
}: RootScreenProps<'StudioClips'>) {
  const {djId} = route.params;
  const clipsQuery = useOwnClips();
  const {openActions, sheets} = useClipActions(clipsQuery.items);
  const postClip = () => navigation.navigate('PostClip', {djId});

  return (
    <Screen
      header={
        <StackHeader
          title="Your clips"
          trailing={
            <RoundButton
              icon="plus"
              accessibilityLabel="Post a clip"
              onPress={postClip}
            />
          }
        />
      }>
      <PagedList
        query={clipsQuery}
        items={chunk(clipsQuery.items, CLIP_COLUMN_COUNT)}
        keyExtractor={([firstClip]) => firstClip.id}
        renderItem={({item}) => (
          <View style={styles.row}>
            <OwnClipRow clips={item} onPress={openActions} />
          </View>
        )}
        ListHeaderComponent={
          <>
            {clipsQuery.data && (
              <OfflineBanner query={clipsQuery} style={styles.banner} />
            )}
            <UnsentFileBanner kind="clip" djId={djId} style={styles.banner} />
          </>
        }
        skeleton={<OwnClipRowSkeleton />}
        empty={
          <EmptyState
            icon="movie-open-outline"
            title="No clips yet"
            message="Post a highlight, and your followers see it with your next gig underneath."
            action={{label: 'Post a clip', icon: 'plus', onPress: postClip}}
          />
        }
        contentContainerStyle={styles.content}
      />
      {sheets}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: {marginBottom: spacing.md},
  content: {paddingTop: spacing.sm},
  row: {paddingBottom: spacing.lg},
});
