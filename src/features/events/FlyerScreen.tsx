import {ScrollView, StyleSheet} from 'react-native';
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
  return (
    <Screen header={<StackHeader backIcon="close" title={title} />}>
      <ScrollView
        accessible
        role="img"
        accessibilityLabel={`Flyer for ${title}`}
        maximumZoomScale={4}
        contentContainerStyle={styles.content}
        style={{marginBottom}}>
        <RemoteImage
          url={url}
          resizeMode="contain"
          fallback={
            <EmptyState
              icon="image-off-outline"
              tone="warning"
              title="The flyer didn’t load"
              message="Check your connection and open it again."
              style={styles.failure}
            />
          }
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
  failure: {paddingHorizontal: spacing.gutter},
});
