import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {useLinkedSources, type LinkedSource} from '../../api/imports';
import {IconTile} from '../basics/IconTile';
import {QueryContent} from '../feedback/QueryContent';
import {ListGroup} from '../lists/ListGroup';
import {ListRow} from '../lists/ListRow';
import {SectionHeader} from '../lists/SectionHeader';
import {ListGroupSkeleton} from '../lists/ListGroupSkeleton';
import {SourceList} from './SourceList';

const MAX_ROW_COUNT = 2;

/** The "Linked sources" section of DJ Studio. */
export function LinkedSourcesSection({djId}: {djId: string}) {
  const navigation = useNavigation();
  const query = useLinkedSources(djId);
  const openForm = () => navigation.navigate('AddLinkedSource', {djId});

  function renderSources(sources: LinkedSource[]) {
    if (sources.length === 0) {
      return (
        <ListGroup>
          <ListRow
            title="Let your gigs add themselves"
            subtitle="Link a listing page or a calendar."
            leading={<IconTile icon="link-variant" tone="accent" size={36} />}
            onPress={openForm}
            style={styles.invitation}
          />
        </ListGroup>
      );
    }
    const failingFirst = [
      ...sources.filter(source => source.state === 'failing'),
      ...sources.filter(source => source.state !== 'failing'),
    ];
    const isTruncated = sources.length > MAX_ROW_COUNT;
    return (
      <SourceList
        sources={isTruncated ? failingFirst.slice(0, MAX_ROW_COUNT) : sources}
        lastRow={
          isTruncated && (
            <ListRow
              title={`See all ${sources.length} sources`}
              leading={<IconTile icon="link-variant" size={36} />}
              onPress={() => navigation.navigate('LinkedSources', {djId})}
            />
          )
        }
      />
    );
  }

  return (
    <View>
      <SectionHeader
        title="Linked sources"
        variant="title"
        action={{label: 'Add', onPress: openForm}}
      />
      <QueryContent query={query} skeleton={<ListGroupSkeleton />} isCompact>
        {renderSources}
      </QueryContent>
    </View>
  );
}

const styles = StyleSheet.create({
  invitation: {minHeight: 62},
});
