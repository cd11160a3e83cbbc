import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {useSyncSource, type LinkedSource} from '../../api/imports';
import {tones} from '../../theme';
import {useNow} from '../../utils';
import {IconTile} from '../basics/IconTile';
import {Button} from '../controls/Button';
import {showErrorToast} from '../feedback/toast';
import {useIsNarrowLayout} from '../layout/useIsNarrowLayout';
import {ListGroup} from '../lists/ListGroup';
import {ListRow} from '../lists/ListRow';
import {getSourceName, getSourceStatus} from './sourceStatus';

const ROW_HEIGHT = 62;
const ICON_SIZE = 36;
const DIVIDER_INSET = 62;

type SourceListProps = {sources: LinkedSource[]; lastRow?: ReactNode};

export function SourceList({sources, lastRow}: SourceListProps) {
  return (
    <ListGroup dividerInset={DIVIDER_INSET}>
      {sources.map(source => (
        <SourceRow key={source.id} source={source} />
      ))}
      {lastRow}
    </ListGroup>
  );
}

function SourceRow({source}: {source: LinkedSource}) {
  const navigation = useNavigation();
  const sync = useSyncSource(source.id);
  const {icon, tone, summary} = getSourceStatus(source, useNow());
  const name = getSourceName(source);
  const isNarrow = useIsNarrowLayout();
  const canRetry =
    tone === 'danger' && source.url !== null && !source.isUnsupported;

  function retrySync() {
    sync.mutate(undefined, {
      onError: showErrorToast,
    });
  }

  return (
    <ListRow
      title={name}
      subtitle={summary}
      subtitleColor={tones[tone].text}
      leading={<IconTile icon={icon} tone={tone} size={ICON_SIZE} />}
      trailing={
        canRetry &&
        !isNarrow && (
          <Button
            label="Retry"
            accessibilityLabel={`Retry ${name}`}
            variant="neutral"
            size="small"
            isLoading={sync.isPending}
            onPress={retrySync}
          />
        )
      }
      onPress={() =>
        navigation.navigate('LinkedSourceDetail', {
          djId: source.djId,
          sourceId: source.id,
        })
      }
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: {minHeight: ROW_HEIGHT},
});
