import type {CitySummary} from '../api/generated';
import {useMe} from '../api/me';
import {usePersistedState} from './usePersistedState';

/** The city that Events and Map show: the home city until another is chosen. */
export function useSelectedCity() {
  const {data: me} = useMe();
  const [chosenCity, selectCity, resetCity] =
    usePersistedState<CitySummary | null>('selectedCity', null);
  return {city: chosenCity ?? me?.homeCity ?? null, selectCity, resetCity};
}

/** With data saver on, clips wait for a tap. */
export function useDataSaver() {
  const [isDataSaverOn, setDataSaverOn] = usePersistedState('dataSaver', false);
  return {isDataSaverOn, setDataSaverOn};
}

/** Reminders are scheduled on the phone, so their switch is stored there too. */
export function useRemindersSetting() {
  const [areRemindersOn, setRemindersOn] = usePersistedState('reminders', true);
  return {areRemindersOn, setRemindersOn};
}
