import {StyleSheet, View} from 'react-native';

import type {VenuePin} from '../../../api/generated';
import {AppText, Button, Flyer} from '../../../components';
import {spacing} from '../../../theme';
import {formatNightDate} from '../../../utils';

type PinSummaryProps = {
  pin: VenuePin;
  /** Null while the event is loading. */
  error: Error | null;
  onRetry: () => void;
};

/** What the pin itself says about its event, until the event has loaded. */
export function PinSummary({pin, error, onRetry}: PinSummaryProps) {
  return (
    <View style={styles.content}>
      <View style={styles.summary}>
        <Flyer
          id={pin.eventId}
          title={pin.title}
          nightDate={pin.nightDate}
          url={pin.flyerThumbUrl}
          width={92}
        />
        <View style={styles.text}>
          <AppText variant="overline" color="textSecondary">
            {formatNightDate(pin.nightDate)}
          </AppText>
          <AppText role="heading" variant="title" numberOfLines={2}>
            {pin.title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {pin.venueName}
          </AppText>
        </View>
      </View>
      <Button
        label={error ? 'Details didn’t load. Try again' : 'Loading details'}
        icon="refresh"
        variant="neutral"
        size="medium"
        isLoading={!error}
        onPress={() => onRetry()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.flyerGap},
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.flyerGap},
  text: {flex: 1, gap: spacing.xs},
});
