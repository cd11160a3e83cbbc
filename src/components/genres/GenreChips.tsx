import xor from 'lodash/xor';
import {StyleSheet, View} from 'react-native';

import {useGenres} from '../../api/genres';
import {radii, spacing} from '../../theme';
import {Chip} from '../controls/Chip';
import {QueryContent} from '../feedback/QueryContent';
import {Skeleton, SkeletonGroup} from '../feedback/Skeleton';

export const MAX_GENRE_COUNT = 10;

const SKELETON_WIDTHS = [96, 84, 116, 88, 124, 90, 128, 80, 98, 76, 112, 100];
const SKELETON_HEIGHTS = {medium: 36, large: 48};

type GenreChipsProps = {
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
  size?: 'medium' | 'large';
};

/** A multiple choice of all genres, with its loading and error states. */
export function GenreChips({
  selectedIds,
  onChange,
  size = 'medium',
}: GenreChipsProps) {
  const genresQuery = useGenres();
  const isFull = selectedIds.length >= MAX_GENRE_COUNT;
  const skeleton = (
    <SkeletonGroup style={styles.chips}>
      {SKELETON_WIDTHS.map(width => (
        <Skeleton
          key={width}
          width={width}
          height={SKELETON_HEIGHTS[size]}
          radius={radii.full}
        />
      ))}
    </SkeletonGroup>
  );

  return (
    <QueryContent query={genresQuery} skeleton={skeleton} isCompact>
      {genres => (
        <View style={styles.chips}>
          {genres.map(({id, name}) => (
            <Chip
              key={id}
              label={name}
              size={size}
              isSelected={selectedIds.includes(id)}
              isDisabled={isFull && !selectedIds.includes(id)}
              onPress={() => onChange(xor(selectedIds, [id]))}
            />
          ))}
        </View>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: spacing.buttonGap,
  },
});
