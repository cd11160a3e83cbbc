import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {hasErrorStatus} from '../../api/apiError';
import {radii, spacing} from '../../theme';
import type {IconName} from '../basics/Icon';
import {EmptyState} from '../feedback/EmptyState';
import {QueryContent, type QueryState} from '../feedback/QueryContent';
import {Skeleton, SkeletonGroup, SkeletonRow} from '../feedback/Skeleton';
import {ScrollScreen} from '../layout/ScrollScreen';
import {StackHeader} from '../layout/StackHeader';

type ProfileLoaderProps<Profile> = {
  query: QueryState<Profile>;
  notFound: {icon: IconName; title: string};
  children: (profile: Profile) => ReactNode;
};

/** Renders the loading, error and not-found screens of a profile. */
export function ProfileLoader<Profile>({
  query,
  notFound,
  children,
}: ProfileLoaderProps<Profile>) {
  const navigation = useNavigation();
  const isNotFound = hasErrorStatus(query.error, 404);
  if (query.data !== undefined && !isNotFound) {
    return children(query.data);
  }
  return (
    <ScrollScreen header={<StackHeader />}>
      {isNotFound ? (
        <EmptyState
          {...notFound}
          message="The page may have been taken down, or the link may be wrong."
          action={{label: 'Go back', onPress: () => navigation.goBack()}}
        />
      ) : (
        <QueryContent query={query} skeleton={<ProfileSkeleton />}>
          {() => null}
        </QueryContent>
      )}
    </ScrollScreen>
  );
}

function ProfileSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={180} radius={radii.card} />
      <Skeleton width="64%" height={38} />
      <Skeleton width="48%" />
      <Skeleton width="88%" />
      <Skeleton height={44} radius={radii.tile} style={styles.actions} />
      <SkeletonRow artwork="flyer" artworkWidth={56} />
      <SkeletonRow artwork="flyer" artworkWidth={56} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: {gap: spacing.md, paddingTop: spacing.sm},
  actions: {marginBottom: spacing.xl},
});
