import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import type {SourceEvent} from '../../../api/generated';
import {AppText, Touchable} from '../../../components';
import {useIsNarrowLayout} from '../../../components/layout/useIsNarrowLayout';
import {fonts} from '../../../theme';
import {formatNightDate} from '../../../utils';

/** Names the event at which a clip was recorded. */
export function SourceEventLink({event}: {event: SourceEvent}) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  return (
    <Touchable
      hitSlop={{bottom: 26}}
      style={styles.link}
      onPress={() => navigation.navigate('EventDetail', {eventId: event.id})}>
      <AppText variant="caption" numberOfLines={isNarrow ? 1 : 2}>
        {'From '}
        <AppText variant="caption" style={styles.title}>
          {event.title}
        </AppText>
        {` · ${event.venueName}, ${formatNightDate(event.nightDate, 'd MMM')}`}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {maxWidth: '100%'},
  title: {fontFamily: fonts.bold},
});
