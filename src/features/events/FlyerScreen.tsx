import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {
  EmptyState,
  RemoteImage,
  Screen,
  StackHeader,
  useBottomPadding,
} from '../../components';
import {spacing} from '../../theme';
import type {RootScreenProps} from '../../utils';

/** The uncropped flyer. iOS zooms it with a pinch. */
export function FlyerScreen({route}: RootScreenProps<'Flyer'>) {
  const {url, title} = route.params;
  const marginBottom = useBottomPadding();
  const [retryCount, setRetryCount] = useState(0);
  return (
    <Screen header={<StackHeader backIcon="close" title={title} />}>
      <ScrollView
        maximumZoomScale={4}
        contentContainerStyle={styles.content}
        style={{marginBottom}}>
        <View
          accessible
          role="img"
          accessibilityLabel={`Flyer for ${title}`}
          style={StyleSheet.absoluteFill}
        />
        <RemoteImage
          key={retryCount}
          url={url}
          resizeMode="contain"
          fallback={
            <EmptyState
              icon="image-off-outline"
              tone="warning"
              title="The flyer didn’t load"
              message="Check your connection and try again."
              action={{
                label: 'Try again',
                icon: 'refresh',
                onPress: () => setRetryCount(retryCount + 1),
              }}
              style={styles.failure}
            />
          }
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  failure: {paddingHorizontal: spacing.gutter},
});
