import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import type {FeedItem} from '../../../api/generated';
import {ClipTile} from '../../../components';
import {useColumnWidth} from '../../../components/profiles/useColumnWidth';
import {spacing} from '../../../theme';
import {CLIP_COLUMN_COUNT} from '../useDjTabRows';

const TILE_GAP = spacing.buttonGap;

export function ClipRow({items}: {items: FeedItem[]}) {
  const navigation = useNavigation();
  const width = useColumnWidth(CLIP_COLUMN_COUNT, TILE_GAP);
  return (
    <View style={styles.row}>
      {items.map(
        ({clip, dj}) =>
          clip && (
            <ClipTile
              key={clip.id}
              id={clip.id}
              url={clip.thumbUrl}
              durationSec={clip.durationSec}
              width={width}
              accessibilityLabel={`Watch clip: ${clip.caption || dj.name}`}
              onPress={() =>
                navigation.navigate('ClipViewer', {
                  djId: dj.id,
                  clipId: clip.id,
                })
              }
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP},
});
