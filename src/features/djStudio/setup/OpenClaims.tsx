import {useNavigation} from '@react-navigation/native';

import {useMyClaims} from '../../../api/claims';
import {Avatar, ListGroup, ListRow, SectionHeader} from '../../../components';
import {DJ_MATCH_DIVIDER_INSET} from '../../../components/djs/DjMatchRow';
import {formatRelativeTime, joinDetails, useNow} from '../../../utils';

/** The account's pending and rejected claims; nothing when there are none. */
export function OpenClaims() {
  const navigation = useNavigation();
  const now = useNow();
  const claims = useMyClaims().items.filter(
    ({state}) => state === 'pending' || state === 'rejected',
  );

  if (claims.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Your claims" />
      <ListGroup dividerInset={DJ_MATCH_DIVIDER_INSET}>
        {claims.map(({id, dj, state, createdAt}) => (
          <ListRow
            key={id}
            leading={
              <Avatar id={dj.id} name={dj.name} url={dj.photoThumbUrl} />
            }
            title={dj.name}
            subtitle={joinDetails(
              state === 'pending' ? 'Pending' : 'Rejected',
              formatRelativeTime(createdAt, now),
            )}
            subtitleColor={state === 'pending' ? 'warningText' : 'dangerText'}
            onPress={() => navigation.navigate('ClaimStatus', {claimId: id})}
          />
        ))}
      </ListGroup>
    </>
  );
}
