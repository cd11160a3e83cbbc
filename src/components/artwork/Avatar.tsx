import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors, fonts} from '../../theme';
import {getInitials} from '../../utils';
import {AppText} from '../basics/AppText';
import {FallbackGradient} from './FallbackGradient';
import {RemoteImage} from './RemoteImage';

export type AvatarProps = {
  id: string;
  name: string;
  url?: string | null;
  size?: number;
  shape?: 'circle' | 'rounded' | 'square';
  maxInitialCount?: number;
  style?: StyleProp<ViewStyle>;
};

const RADIUS_RATIOS = {circle: 0.5, rounded: 0.28, square: 0};

export function Avatar({
  id,
  name,
  url,
  size = 44,
  shape = 'circle',
  maxInitialCount,
  style,
}: AvatarProps) {
  const fontSize = size * 0.36;
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {width: size, height: size, borderRadius: size * RADIUS_RATIOS[shape]},
        style,
      ]}>
      <RemoteImage
        url={url}
        fallback={
          <>
            <FallbackGradient id={id} angle={135} />
            <AppText
              color="white"
              allowFontScaling={false}
              style={[
                styles.initials,
                {fontSize, lineHeight: fontSize * 1.25},
              ]}>
              {getInitials(name, maxInitialCount)}
            </AppText>
          </>
        }
      />
    </View>
  );
}

export function BrandLogo(props: Omit<AvatarProps, 'shape'>) {
  return <Avatar {...props} shape="rounded" />;
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  initials: {fontFamily: fonts.extraBold},
});
