import {useNavigation} from '@react-navigation/native';
import type {DjProfile} from '../../../api/generated';
import {EmptyState} from '../../../components';
import type {DjTab} from '../useDjTabRows';

const EMPTY_TABS = {
  events: {
    icon: 'calendar-blank-outline',
    title: 'No gigs listed yet',
    message: 'Followers hear about new dates as soon as they’re announced.',
    ownerAction: {label: 'Add a gig', routeName: 'StudioLineups'},
  },
  clips: {
    icon: 'play-box-multiple-outline',
    title: 'No clips yet',
    message: 'Highlights from sets show up here and in followers’ feeds.',
    ownerAction: {label: 'Post a clip', routeName: 'PostClip'},
  },
  mixes: {
    icon: 'waveform',
    title: 'No mixes yet',
    message: 'Recorded sets and radio shows appear here.',
    ownerAction: {label: 'Add a mix', routeName: 'MixEditor'},
  },
} as const;

export function EmptyTab({dj, tab}: {dj: DjProfile; tab: DjTab}) {
  const navigation = useNavigation();
  if (tab === 'overview') {
    return null;
  }
  const {ownerAction, ...content} = EMPTY_TABS[tab];
  const action = {
    label: ownerAction.label,
    onPress: () => navigation.navigate(ownerAction.routeName, {djId: dj.id}),
  };
  return (
    <EmptyState
      {...content}
      isCompact
      action={dj.isOwner ? action : undefined}
    />
  );
}
