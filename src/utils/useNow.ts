import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useServices} from '../services/ServicesProvider';

/** The clock's time, read every `intervalMs` and on return to the foreground. */
export function useNow(intervalMs = 30_000): Date {
  const {clock} = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    const updateNow = () => setNow(clock.getNow());
    const intervalId = setInterval(updateNow, intervalMs);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [clock, intervalMs]);

  return now;
}
