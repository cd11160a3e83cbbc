import {formatNightDate, getNightDate, useNow} from '../../utils';
import {SectionHeader} from './SectionHeader';

type DateSeparatorProps = {nightDate: string; timeZone: string};

export function DateSeparator({nightDate, timeZone}: DateSeparatorProps) {
  // An event from an earlier night that is still running counts as tonight's.
  const isTonight = nightDate <= getNightDate(useNow(), timeZone);
  return isTonight ? (
    <SectionHeader highlight="Tonight" title={formatNightDate(nightDate)} />
  ) : (
    <SectionHeader title={formatNightDate(nightDate, 'EEEE · d MMM')} />
  );
}
