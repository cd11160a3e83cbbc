import debounce from 'lodash/debounce';
import {useEffect, useMemo, useState} from 'react';

/** `value`, once it has not changed for `delayMs`. */
export function useDebouncedValue<Value>(value: Value, delayMs = 250): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  const update = useMemo(() => debounce(setDebouncedValue, delayMs), [delayMs]);

  useEffect(() => {
    update(value);
    return update.cancel;
  }, [update, value]);

  return debouncedValue;
}
