import {useEffect, useState, type RefObject} from 'react';

import type {DeviceState, FakeDevice} from '../../fakes/FakeDevice';

const POLL_INTERVAL_MS = 250;

/** Returns the device of the app in the frame, and re-renders when its state changes. */
export function useFakeDevice(
  frameRef: RefObject<HTMLIFrameElement | null>,
): FakeDevice | undefined {
  const [device, setDevice] = useState<FakeDevice>();
  const [, setDeviceState] = useState<DeviceState>();

  useEffect(() => {
    // Each launch creates a new device, some time after the frame's load event.
    const timer = setInterval(
      () => setDevice(frameRef.current?.contentWindow?.fakeDevice),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [frameRef]);

  useEffect(() => device?.stateChanges.subscribe(setDeviceState), [device]);
  return device;
}
