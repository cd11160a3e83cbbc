import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {VenuePin} from '../../../api/generated';
import {AppText, Flyer} from '../../../components';
import {useIsLargeText} from '../../../components/layout/useIsLargeText';
import {spacing} from '../../../theme';

type PinHeadingProps = {
  pin: VenuePin;
  overline: string;
  isTonight?: boolean;
  /** The line below the title. */
  detail: string;
  children?: ReactNode;
};

/** The flyer and the title of a pin's only event. */
export function PinHeading({
  pin,
  overline,
  isTonight = false,
  detail,
  children,
}: PinHeadingProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      <Flyer
        id={pin.eventId}
        title={pin.title}
        nightDate={pin.nightDate}
        url={pin.flyerThumbUrl}
        width={isLargeText ? 48 : 92}
      />
      <View style={styles.text}>
        <AppText
          variant="overline"
          color={isTonight ? 'secondaryAccentText' : 'textSecondary'}>
          {overline}
        </AppText>
        <AppText role="heading" variant="title" numberOfLines={2}>
          {pin.title}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {detail}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.flyerGap,
    paddingBottom: spacing.flyerGap,
  },
  text: {flex: 1, gap: spacing.xs},
});
