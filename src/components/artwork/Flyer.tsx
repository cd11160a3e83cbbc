import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors, FLYER_ASPECT_RATIO, fonts, radii} from '../../theme';
import {formatNightDate} from '../../utils';
import {AppText} from '../basics/AppText';
import {FallbackGradient} from './FallbackGradient';
import {RemoteImage} from './RemoteImage';

const MIN_WIDTH_FOR_TITLE = 136;

export type FlyerProps = {
  id: string;
  title: string;
  nightDate: string;
  url: string | null | undefined;
  width: number;
  radius?: number;
  /** Space above the fallback text, for a header that covers the flyer. */
  topInset?: number;
  style?: StyleProp<ViewStyle>;
};

/** A 4:5 flyer. Without an image, it shows the date on a gradient. */
export function Flyer({radius = radii.thumbnail, style, ...props}: FlyerProps) {
  const {url, width} = props;
  return (
    <View
      aria-hidden
      style={[
        styles.flyer,
        {width, height: width / FLYER_ASPECT_RATIO, borderRadius: radius},
        style,
      ]}>
      <RemoteImage url={url} fallback={<FlyerFallback {...props} />} />
      {radius > 0 && <View style={[styles.border, {borderRadius: radius}]} />}
    </View>
  );
}

function FlyerFallback({id, title, nightDate, width, topInset}: FlyerProps) {
  const monthSize = Math.max(8, Math.min(width * 0.19, 14));
  const titleSize = Math.min(width * 0.115, 26);
  const daySize = width * 0.54;
  return (
    <>
      <FallbackGradient id={id} />
      <View
        style={[
          styles.fallback,
          {
            marginTop: topInset,
            paddingTop: Math.min(width * 0.11, 20),
            paddingHorizontal: Math.min(width * 0.11, 20),
          },
        ]}>
        <AppText
          variant="overline"
          color="white"
          allowFontScaling={false}
          style={{fontSize: monthSize, lineHeight: monthSize * 1.3}}>
          {formatNightDate(nightDate, 'MMM')}
        </AppText>
        {width >= MIN_WIDTH_FOR_TITLE && (
          <AppText
            variant="title"
            color="white"
            allowFontScaling={false}
            numberOfLines={3}
            style={{fontSize: titleSize, lineHeight: titleSize * 1.15}}>
            {title}
          </AppText>
        )}
        <AppText
          color="white"
          allowFontScaling={false}
          style={[styles.day, {fontSize: daySize, lineHeight: daySize * 1.1}]}>
          {formatNightDate(nightDate, 'dd')}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  flyer: {backgroundColor: colors.surfaceRaised, overflow: 'hidden'},
  border: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: colors.artworkBorder,
  },
  fallback: {flex: 1},
  day: {marginTop: 'auto', fontFamily: fonts.displayBlack},
});
