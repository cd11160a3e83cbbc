import {useFocusEffect} from '@react-navigation/native';
import type {RefetchOptions} from '@tanstack/react-query';
import {useCallback} from 'react';

type RefetchableQuery = {refetch: (options: RefetchOptions) => unknown};

/** Refetches a query each time that its screen, which stays mounted, is shown. */
export function useRefetchOnFocus({refetch}: RefetchableQuery): void {
  useFocusEffect(
    useCallback(() => {
      refetch({cancelRefetch: false});
    }, [refetch]),
  );
}
