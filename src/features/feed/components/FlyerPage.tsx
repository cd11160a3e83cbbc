import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {EventCard, FeedItem} from '../../../api/generated';
import {AppText, BlurredArtwork, Flyer, Touchable} from '../../../components';
import {FLYER_ASPECT_RATIO, radii, sizes, spacing} from '../../../theme';
import {formatTime} from '../../../utils';
import {DjByline} from './DjByline';
import {PageOverlay} from './PageOverlay';

type FlyerPageProps = {item: FeedItem; event: EventCard};

/** The page of a followed DJ who has an upcoming event but no clip. */
export function FlyerPage({item: {dj}, event}: FlyerPageProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [flyerWidth, setFlyerWidth] = useState(0);
  const setStart = event.lineup.find(slot => slot.djId === dj.id)?.setStart;

  return (
    <>
      <BlurredArtwork id={event.id} url={event.flyerThumbUrl} opacity={0.6} />
      <View
        style={[styles.frame, {marginTop: insets.top + sizes.tabHeader + 16}]}
        onLayout={({nativeEvent: {layout}}) =>
          setFlyerWidth(
            Math.min(layout.width, layout.height * FLYER_ASPECT_RATIO),
          )
        }>
        <Touchable
          accessibilityLabel={`Flyer for ${event.title}`}
          onPress={() =>
            navigation.navigate('EventDetail', {eventId: event.id})
          }
          style={styles.flyer}>
          <Flyer
            id={event.id}
            title={event.title}
            nightDate={event.nightDate}
            url={event.flyerUrl}
            width={flyerWidth}
            radius={radii.card}
          />
        </Touchable>
      </View>
      <PageOverlay upcomingEvent={event}>
        <DjByline
          dj={dj}
          detail={
            <AppText variant="caption" numberOfLines={2}>
              {setStart
                ? `Plays ${event.venue.name} at ${formatTime(setStart, event.timeZone)}`
                : `Plays ${event.venue.name}`}
            </AppText>
          }
        />
      </PageOverlay>
    </>
  );
}

const styles = StyleSheet.create({
  // The flyer is drawn above the scrims of `PageOverlay`.
  frame: {
    flex: 1,
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.xl,
  },
  flyer: {position: 'absolute'},
});
