import {useNavigation} from '@react-navigation/native';
import type {DjProfile} from '../../../api/generated';
import {EmptyState} from '../../../components';
import type {DjTab} from '../useDjTabRows';

const EMPTY_TABS = {
  events: {
    icon: 'calendar-blank-outline',
    title: 'No gigs listed yet',
    message: 'Followers hear about new dates as soon as they’re announced.',
  },
  clips: {
    icon: 'play-box-multiple-outline',
    title: 'No clips yet',
    message: 'Highlights from sets show up here and in followers’ feeds.',
  },
  mixes: {
    icon: 'waveform',
    title: 'No mixes yet',
    message: 'Recorded sets and radio shows appear here.',
  },
} as const;

export function EmptyTab({dj, tab}: {dj: DjProfile; tab: DjTab}) {
  const navigation = useNavigation();
  if (tab === 'overview') {
    return null;
  }
  const djId = dj.id;
  const ownerActions = {
    events: {
      label: 'Add a gig',
      onPress: () => navigation.navigate('AddDjEvent'),
    },
    clips: {
      label: 'Post a clip',
      onPress: () => navigation.navigate('PostClip', {djId}),
    },
    mixes: {
      label: 'Add a mix',
      onPress: () => navigation.navigate('MixEditor', {djId}),
    },
  };
  return (
    <EmptyState
      {...EMPTY_TABS[tab]}
      isCompact
      action={dj.isOwner ? ownerActions[tab] : undefined}
    />
  );
}
