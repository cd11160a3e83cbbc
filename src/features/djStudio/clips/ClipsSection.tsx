import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {useOwnClips} from '../../../api/clips';
import {
  IconTile,
  ListGroup,
  ListRow,
  QueryContent,
  SectionHeader,
} from '../../../components';
import {spacing} from '../../../theme';
import {UnsentFileBanner} from '../UnsentFileBanner';
import {CLIP_COLUMN_COUNT, OwnClipRow, OwnClipRowSkeleton} from './OwnClipRow';
import {useClipActions} from './useClipActions';

export function ClipsSection({djId}: {djId: string}) {
  const navigation = useNavigation();
  const clipsQuery = useOwnClips();
  const latestClips = clipsQuery.items.slice(0, CLIP_COLUMN_COUNT);
  const {openActions, sheets} = useClipActions(latestClips);
  const seeAllAction = {
    label: 'See all',
    onPress: () => navigation.navigate('StudioClips', {djId}),
  };

  return (
    <>
      <SectionHeader
        title="Clips"
        variant="title"
        action={latestClips.length > 0 ? seeAllAction : undefined}
      />
      <UnsentFileBanner kind="clip" djId={djId} style={styles.banner} />
      <QueryContent
        query={clipsQuery}
        isCompact
        skeleton={<OwnClipRowSkeleton />}>
        {() =>
          latestClips.length > 0 ? (
            <OwnClipRow clips={latestClips} onPress={openActions} />
          ) : (
            <ListGroup>
              <ListRow
                leading={<IconTile icon="movie-open-outline" tone="accent" />}
                title="Post your first clip"
                subtitle="It plays above your next gig."
                onPress={() => navigation.navigate('PostClip', {djId})}
              />
            </ListGroup>
          )
        }
      </QueryContent>
      {sheets}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {marginBottom: spacing.md},
});
