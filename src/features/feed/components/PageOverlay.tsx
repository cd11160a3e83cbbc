import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {EventCard} from '../../../api/generated';
import {Scrim} from '../../../components';
import {spacing} from '../../../theme';
import {UpcomingEventCard} from './UpcomingEventCard';

/** How far the bottom scrim extends above the DJ's name. */
const SCRIM_FADE_HEIGHT = 90;

type PageOverlayProps = {upcomingEvent: EventCard | null; children: ReactNode};

/** The scrims of a feed page, its text block and the event below the text. */
export function PageOverlay({upcomingEvent, children}: PageOverlayProps) {
  const insets = useSafeAreaInsets();
  return (
    <>
      <Scrim
        edge="top"
        height={insets.top + 136}
        opacities={[0.8, 0.62, 0]}
        locations={[0, 0.55, 1]}
      />
      <View style={styles.block}>
        <Scrim
          edge="top"
          height={SCRIM_FADE_HEIGHT}
          opacities={[0, 0.72]}
          style={styles.fade}
        />
        <Scrim opacities={[0.72, 1, 1]} style={styles.bottomScrim} />
        <View style={styles.text}>{children}</View>
        {upcomingEvent && <UpcomingEventCard event={upcomingEvent} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  block: {gap: spacing.md, padding: spacing.md, paddingTop: 0},
  fade: {top: -SCRIM_FADE_HEIGHT},
  // Continues under the home bar; the page clips the rest.
  bottomScrim: {bottom: -60},
  text: {gap: spacing.buttonGap, paddingHorizontal: spacing.sm},
});
