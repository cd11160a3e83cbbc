import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {useOwnedBrands} from '../../api/brands';
import type {ListManagedEventsGroup} from '../../api/generated';
import {useMe} from '../../api/me';
import {useManagedEvents} from '../../api/promoterEvents';
import {
  Banner,
  Button,
  EmptyState,
  HeaderBackdrop,
  PagedList,
  Screen,
  ScreenTitle,
  SectionHeader,
  SegmentedControl,
  SkeletonRows,
  StackHeader,
  type EmptyStateProps,
} from '../../components';
import {OfflineBanner} from '../../components/shell/OfflineBanner';
import {usePersistedState} from '../../offline/usePersistedState';
import {spacing} from '../../theme';
import {useRefetchOnFocus} from '../../utils/useRefetchOnFocus';
import {BrandList} from './components/BrandList';
import {ManagedEventRow} from './components/ManagedEventRow';
import {getDraftName, type EventDraft} from './draft/eventDraft';

const GROUP_OPTIONS = [
  {value: 'upcoming', label: 'Upcoming'},
  {value: 'draft', label: 'Drafts'},
  {value: 'past', label: 'Past'},
] as const;

const EMPTY_STATES: Record<ListManagedEventsGroup, EmptyStateProps> = {
  upcoming: {
    icon: 'calendar-blank-outline',
    title: 'Nothing coming up',
    message: 'Publish a night, and its saves and ticket clicks show here.',
  },
  draft: {
    icon: 'pencil-outline',
    title: 'No drafts',
    message: 'Save an event as a draft to keep it private until it’s ready.',
  },
  past: {
    icon: 'history',
    title: 'No past events',
    message: 'Your nights move here when they end, ready to duplicate.',
  },
};

export function PromoterStudioScreen() {
  const {data: me} = useMe();
  const [group, setGroup] = useState<ListManagedEventsGroup>('upcoming');
  const eventsQuery = useManagedEvents(group);
  const brandsQuery = useOwnedBrands();
  useRefetchOnFocus(eventsQuery);
  const firstBrand = brandsQuery.data?.at(0);
  const refetch = () =>
    Promise.all([eventsQuery.refetch(), brandsQuery.refetch()]);

  return (
    <Screen
      header={<StackHeader isOverArtwork />}
      backdrop={
        <HeaderBackdrop
          id={firstBrand?.id ?? 'promoterStudio'}
          url={firstBrand?.logoUrl}
          height={220}
        />
      }>
      <PagedList
        query={{...eventsQuery, refetch}}
        items={eventsQuery.items}
        keyExtractor={event => event.id}
        renderItem={({item}) => <ManagedEventRow event={item} />}
        isCompact
        skeleton={<SkeletonRows count={3} artwork="flyer" artworkWidth={64} />}
        empty={<EmptyState isCompact {...EMPTY_STATES[group]} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScreenTitle overline={me?.displayName} title="Promoter Studio" />
            <NewEventAction />
            {eventsQuery.data && (
              <OfflineBanner
                query={{...eventsQuery, refetch}}
                style={styles.action}
              />
            )}
            <BrandList />
            <SectionHeader title="Events" variant="title" />
            <SegmentedControl
              options={GROUP_OPTIONS}
              value={group}
              onChange={setGroup}
            />
          </View>
        }
      />
    </Screen>
  );
}

function NewEventAction() {
  const navigation = useNavigation();
  const [draft] = usePersistedState<EventDraft | null>(getDraftName(), null);
  const openEditor = () => navigation.navigate('EventEditor');
  return draft ? (
    <Banner
      icon="pencil-outline"
      title={draft.title.trim() || 'Untitled event'}
      message="Not saved yet"
      action={{label: 'Continue', onPress: openEditor}}
      style={styles.action}
    />
  ) : (
    <Button
      label="New event"
      icon="plus"
      size="medium"
      onPress={openEditor}
      style={styles.action}
    />
  );
}

const styles = StyleSheet.create({
  header: {paddingBottom: spacing.lg},
  action: {marginTop: spacing.lg},
});
