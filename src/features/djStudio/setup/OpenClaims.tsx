import {useNavigation} from '@react-navigation/native';

import {useMyClaims} from '../../../api/claims';
import {
  Avatar,
  Badge,
  ListGroup,
  ListRow,
  SectionHeader,
} from '../../../components';
import {DJ_MATCH_DIVIDER_INSET} from '../../../components/djs/DjMatchRow';
import {formatRelativeTime, useNow} from '../../../utils';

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
            subtitle={formatRelativeTime(createdAt, now)}
            accessory={
              state === 'pending' ? (
                <Badge label="Pending" tone="warning" icon="clock-outline" />
              ) : (
                <Badge label="Rejected" tone="danger" icon="close" />
              )
            }
            onPress={() => navigation.navigate('ClaimStatus', {claimId: id})}
          />
        ))}
      </ListGroup>
    </>
  );
}
