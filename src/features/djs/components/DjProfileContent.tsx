import type {UseQueryResult} from '@tanstack/react-query';
import {useState} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import type {DjProfile} from '../../../api/generated';
import {
  Avatar,
  QueryContent,
  SectionHeader,
  SkeletonRows,
  UnderlineTabs,
} from '../../../components';
import {ProfileActions} from '../../../components/profiles/ProfileActions';
import {ProfileList} from '../../../components/profiles/ProfileList';
import {useShare} from '../../../components/sharing/useShare';
import {OfflineBanner} from '../../../components/shell/OfflineBanner';
import {spacing} from '../../../theme';
import {useDjTabRows, type DjTab, type DjTabRow} from '../useDjTabRows';
import {ClipRow} from './ClipRow';
import {DjEventRow} from './DjEventRow';
import {DjIntro} from './DjIntro';
import {DjOverview} from './DjOverview';
import {EmptyTab} from './EmptyTab';
import {MixRow} from './MixRow';

const PHOTO_OVERLAP = 90;

const TABS: {value: DjTab; label: string}[] = [
  {value: 'overview', label: 'Overview'},
  {value: 'events', label: 'Gigs'},
  {value: 'clips', label: 'Clips'},
  {value: 'mixes', label: 'Mixes'},
];

type DjProfileContentProps = {
  dj: DjProfile;
  profileQuery: UseQueryResult<DjProfile>;
};

export function DjProfileContent({dj, profileQuery}: DjProfileContentProps) {
  const [tab, setTab] = useState<DjTab>('overview');
  const {rows, query = profileQuery} = useDjTabRows(dj.id, tab);
  const {width} = useWindowDimensions();
  const {shareDj} = useShare();
  const skeleton = <SkeletonRows count={3} artwork="flyer" artworkWidth={64} />;

  function renderRow({item: row}: {item: DjTabRow}) {
    switch (row.type) {
      case 'overview':
        return <DjOverview dj={dj} onSelectTab={setTab} />;
      case 'heading':
        return <SectionHeader title={row.title} style={styles.heading} />;
      case 'event':
        return <DjEventRow djId={dj.id} event={row.event} />;
      case 'clips':
        return <ClipRow items={row.items} />;
      case 'mix':
        return <MixRow dj={dj} mix={row.mix} />;
    }
  }

  return (
    <ProfileList
      testID="dj-profile"
      header={{
        title: dj.name,
        artwork: {id: dj.id, url: dj.photoThumbUrl},
        trailing: (
          <ProfileActions
            targetType="dj"
            profile={dj}
            hasOwner={dj.isClaimed}
            onShare={() => shareDj(dj)}
          />
        ),
      }}
      cover={
        <Avatar
          id={dj.id}
          name={dj.name}
          url={dj.photoUrl}
          size={width}
          shape="square"
        />
      }
      coverHeight={width}
      coverOverlap={PHOTO_OVERLAP}
      resources={['djs', 'mixes', 'tracks']}
      query={query}
      items={rows}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      skeleton={skeleton}
      empty={<EmptyTab dj={dj} tab={tab} />}
      // The past events load after the upcoming ones, when the list has rows.
      ListFooterComponent={
        rows.length > 0 ? (
          <QueryContent query={query} skeleton={skeleton} isCompact>
            {() => null}
          </QueryContent>
        ) : null
      }>
      <DjIntro dj={dj} />
      <OfflineBanner query={profileQuery} style={styles.banner} />
      <UnderlineTabs
        options={TABS}
        value={tab}
        onChange={setTab}
        style={styles.tabs}
      />
    </ProfileList>
  );
}

const styles = StyleSheet.create({
  banner: {marginTop: spacing.md},
  tabs: {marginTop: spacing.buttonGap, marginBottom: spacing.md},
  heading: {paddingTop: spacing.xs},
});
