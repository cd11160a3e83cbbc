import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

import type {DjSummary} from '../../api/generated';
import {useGenreNames} from '../../api/genres';
import {formatCount, joinDetails} from '../../utils';
import {Avatar} from '../artwork/Avatar';
import {useIsNarrowLayout} from '../layout/useIsNarrowLayout';
import {ListRow} from '../lists/ListRow';
import {FollowButton} from './FollowButton';

type DjRowProps = {dj: DjSummary; title?: ReactNode};

/** Opens the DJ's profile. */
export function DjRow({dj, title = dj.name}: DjRowProps) {
  const navigation = useNavigation();
  const [genreName] = useGenreNames(dj.genreIds);
  const followerText =
    dj.followerCount > 0 && formatCount(dj.followerCount, 'follower');
  const isNarrow = useIsNarrowLayout();
  return (
    <ListRow
      isFlush
      leading={
        <Avatar id={dj.id} name={dj.name} url={dj.photoThumbUrl} size={48} />
      }
      title={title}
      subtitle={
        isNarrow && genreName ? genreName : joinDetails(genreName, followerText)
      }
      trailing={
        <FollowButton targetType="dj" targetId={dj.id} name={dj.name} />
      }
      // `navigate` would replace the params when this row is on another profile.
      onPress={() =>
        navigation.dispatch(StackActions.push('DjProfile', {djId: dj.id}))
      }
    />
  );
}
