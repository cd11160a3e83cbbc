import {useNavigation} from '@react-navigation/native';
import {Image, StyleSheet, useWindowDimensions, View} from 'react-native';
import emptyFeedImage from '../../../assets/images/empty-feed.png';
import {EmptyState, Icon} from '../../../components';
import {colors, radii} from '../../../theme';

const IMAGE_ASPECT_RATIO = 943 / 637;

export function EmptyFeed({hasFollows}: {hasFollows: boolean}) {
  const navigation = useNavigation();
  const window = useWindowDimensions();
  const imageWidth = Math.min(window.width - 36, window.height * 0.42);
  const isShortScreen = window.height / window.fontScale < 700;
  const width = isShortScreen ? imageWidth * 0.75 : imageWidth;

  return (
    <EmptyState
      artwork={
        <View aria-hidden style={styles.artwork}>
          <Image
            source={emptyFeedImage}
            style={{width, height: width / IMAGE_ASPECT_RATIO}}
          />
          <View style={styles.plus}>
            <Icon name="plus" color="white" />
          </View>
        </View>
      }
      title={
        hasFollows
          ? 'Your DJs are between sets'
          : 'Follow DJs to fill your feed'
      }
      message={
        hasFollows
          ? 'They have no clips or gigs yet. Follow a few more in the meantime.'
          : 'Clips from their sets land here, with their next gig right underneath.'
      }
      action={{
        label: 'Discover',
        icon: 'compass-outline',
        onPress: () => navigation.navigate('DiscoverDjs'),
      }}
      style={styles.state}
    />
  );
}

const styles = StyleSheet.create({
  state: {paddingTop: 12, paddingBottom: 0},
  artwork: {alignItems: 'center'},
  plus: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 48,
    height: 48,
    marginTop: -26,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.accentFill,
  },
});
