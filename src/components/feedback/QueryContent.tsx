import type {ReactNode} from 'react';
import {getErrorMessage, isUnreachableError} from '../../api/apiError';
import {ErrorState} from './ErrorState';
import {SkeletonRows} from './Skeleton';

/** The part of a TanStack Query result that the loading states read. */
export type QueryState<Data> = {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
};

type QueryContentProps<Data> = {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  /** Renders the error state for one section of a screen. */
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
};

/** Cached data takes precedence over an error from a later refetch. */
export function QueryContent<Data>({
  query,
  skeleton = <SkeletonRows />,
  isCompact,
  children,
}: QueryContentProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (isUnreachableError(query.error)) {
    return (
      <ErrorState
        title="You’re offline"
        message="This loads as soon as you’re back online."
        icon="cloud-off-outline"
        isCompact={isCompact}
        onRetry={query.refetch}
      />
    );
  }
  if (query.error) {
    return (
      <ErrorState
        message={getErrorMessage(query.error)}
        isCompact={isCompact}
        onRetry={query.refetch}
      />
    );
  }
  return skeleton;
}
