import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {hasErrorStatus} from '../../api/apiError';
import type {IconName} from '../basics/Icon';
import {EmptyState} from '../feedback/EmptyState';
import {QueryContent, type QueryState} from '../feedback/QueryContent';
import {ScrollScreen} from '../layout/ScrollScreen';
import {StackHeader} from '../layout/StackHeader';
import {ProfileSkeleton} from './ProfileSkeleton';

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
  if (!query.error) {
    return <ProfileSkeleton />;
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
        <QueryContent query={query}>{() => null}</QueryContent>
      )}
    </ScrollScreen>
  );
}
