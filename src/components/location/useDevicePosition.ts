import {useQuery, useQueryClient} from '@tanstack/react-query';

import {usePersistedState} from '../../offline/usePersistedState';
import type {Coordinates} from '../../services/geolocation';
import type {PermissionStatus} from '../../services/permission';
import {useServices} from '../../services/ServicesProvider';

const POSITION_QUERY_KEY = ['devicePosition'];
const POSITION_STALE_TIME_MS = 2 * 60 * 1000;

export type PositionFailure = 'denied' | 'blocked' | 'unavailable';

type PositionResult =
  {status: 'found'; position: Coordinates} | {status: PositionFailure};

interface DevicePosition {
  /** Undefined without the permission, and until a position arrives. */
  position: Coordinates | undefined;
  /** The answer to the last prompt; null before the first one. */
  permission: PermissionStatus | null;
  isLocating: boolean;
  /** Prompts for the permission if necessary and reads a new position. */
  requestPosition: () => Promise<PositionResult>;
}

/** Only `requestPosition` shows the system prompt; rendering never does. */
export function useDevicePosition(): DevicePosition {
  const {geolocation} = useServices();
  const queryClient = useQueryClient();
  const [permission, setPermission] =
    usePersistedState<PermissionStatus | null>('locationPermission', null);
  const positionQuery = {
    queryKey: POSITION_QUERY_KEY,
    queryFn: () => geolocation.getCurrentPosition(),
  };
  const {data, isFetching} = useQuery({
    ...positionQuery,
    enabled: permission === 'granted',
    staleTime: POSITION_STALE_TIME_MS,
    retryOnMount: false,
  });

  async function requestPosition(): Promise<PositionResult> {
    try {
      const status = await geolocation.requestPermission();
      setPermission(status);
      if (status !== 'granted') {
        return {status};
      }
      const position = await queryClient.fetchQuery({
        ...positionQuery,
        staleTime: 0,
      });
      return {status: 'found', position};
    } catch {
      return {status: 'unavailable'};
    }
  }

  return {
    position: permission === 'granted' ? data : undefined,
    permission,
    isLocating: isFetching,
    requestPosition,
  };
}
