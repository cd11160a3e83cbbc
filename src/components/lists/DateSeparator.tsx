import {formatNightDate, getNightDate, useNow} from '../../utils';
import {SectionHeader} from './SectionHeader';

type DateSeparatorProps = {nightDate: string; timeZone: string};

export function DateSeparator({nightDate, timeZone}: DateSeparatorProps) {
  const currentNightDate = getNightDate(useNow(), timeZone);
  if (nightDate > currentNightDate) {
    return <SectionHeader title={formatNightDate(nightDate, 'EEEE · d MMM')} />;
  }
  // An earlier night is listed only while one of its events is running.
  return (
    <SectionHeader
      highlight={nightDate === currentNightDate ? 'Tonight' : 'Still on'}
      title={formatNightDate(nightDate)}
    />
  );
}
