import {StyleSheet, View} from 'react-native';
import {useDjEvents, useSimilarDjs} from '../../../api/djs';
import {useTrackPreviews} from '../../../api/djStudio';
import {useDjClips} from '../../../api/feed';
import type {DjProfile} from '../../../api/generated';
import {
  AppText,
  QueryContent,
  SectionHeader,
  SkeletonRows,
} from '../../../components';
import {DjRow} from '../../../components/follows/DjRow';
import {createTrackPreviewEntries} from '../../../components/player/playback';
import {spacing} from '../../../theme';
import {CLIP_COLUMN_COUNT, type DjTab} from '../useDjTabRows';
import {ClipRow} from './ClipRow';
import {DjEventRow} from './DjEventRow';
import {TrackPreviewRow} from './TrackPreviewRow';

type DjOverviewProps = {dj: DjProfile; onSelectTab: (tab: DjTab) => void};

export function DjOverview(props: DjOverviewProps) {
  return (
    <View>
      <NextEventSection {...props} />
      <ClipsSection {...props} />
      <TrackPreviewsSection dj={props.dj} />
      <SimilarDjsSection dj={props.dj} />
    </View>
  );
}

/** Falls back to the last event when none is upcoming. */
function NextEventSection({dj, onSelectTab}: DjOverviewProps) {
  const hasUpcoming = dj.upcomingEventCount > 0;
  const query = useDjEvents(dj.id, hasUpcoming ? 'upcoming' : 'past');
  const event =
    query.items.find(({status}) => status !== 'cancelled') ?? query.items.at(0);

  return (
    <>
      <SectionHeader
        title={event && !hasUpcoming ? 'Last gig' : 'Next gig'}
        action={
          event && {
            label:
              dj.upcomingEventCount > 1
                ? `All ${dj.upcomingEventCount}`
                : 'All gigs',
            onPress: () => onSelectTab('events'),
          }
        }
        style={styles.heading}
      />
      <QueryContent
        query={query}
        isCompact
        skeleton={<SkeletonRows count={1} artwork="flyer" artworkWidth={56} />}>
        {() =>
          event ? (
            <DjEventRow djId={dj.id} event={event} />
          ) : (
            <AppText color="textSecondary" style={styles.note}>
              No gigs listed yet
            </AppText>
          )
        }
      </QueryContent>
    </>
  );
}

function ClipsSection({dj, onSelectTab}: DjOverviewProps) {
  const {items} = useDjClips(dj.id);
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title="Clips"
        action={
          items.length > CLIP_COLUMN_COUNT
            ? {label: 'All clips', onPress: () => onSelectTab('clips')}
            : undefined
        }
        style={styles.heading}
      />
      <ClipRow items={items.slice(0, CLIP_COLUMN_COUNT)} />
    </>
  );
}

function TrackPreviewsSection({dj}: {dj: DjProfile}) {
  const query = useTrackPreviews(dj.id);
  return (
    <>
      <SectionHeader title="Previews" style={styles.listHeading} />
      <QueryContent
        query={query}
        isCompact
        skeleton={<SkeletonRows count={1} artworkWidth={40} />}>
        {trackPreviews =>
          trackPreviews.length === 0 ? (
            <AppText color="textSecondary" style={styles.note}>
              No previews available
            </AppText>
          ) : (
            trackPreviews.map((trackPreview, index) => (
              <TrackPreviewRow
                key={trackPreview.id}
                trackPreview={trackPreview}
                position={index + 1}
                getQueue={() =>
                  createTrackPreviewEntries(dj, trackPreviews.slice(index))
                }
              />
            ))
          )
        }
      </QueryContent>
    </>
  );
}

function SimilarDjsSection({dj}: {dj: DjProfile}) {
  const {data: similarDjs = []} = useSimilarDjs(dj.id);
  if (similarDjs.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Similar DJs" style={styles.listHeading} />
      {similarDjs.map(similarDj => (
        <DjRow key={similarDj.id} dj={similarDj} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {paddingTop: spacing.xs, paddingBottom: spacing.buttonGap},
  listHeading: {paddingTop: spacing.lg, paddingBottom: spacing.xs},
  note: {paddingVertical: spacing.xs},
});
