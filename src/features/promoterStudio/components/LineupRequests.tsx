import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import type {ManagedEvent, ManagedSlot} from '../../../api/generated';
import {useConfirmLineupSlot, useRejectLineupSlot} from '../../../api/lineups';
import {
  Avatar,
  Button,
  ListGroup,
  ListRow,
  RoundButton,
  SectionHeader,
  showErrorToast,
} from '../../../components';
import {useIsNarrowLayout} from '../../../components/layout/useIsNarrowLayout';
import {spacing} from '../../../theme';

/** The DJs' open requests to join `event`. An answer is sent at once. */
export function LineupRequests({event}: {event: ManagedEvent}) {
  const isNarrow = useIsNarrowLayout();
  const requests = event.slots.filter(slot => slot.state === 'requested');
  if (requests.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={`Asked to join · ${requests.length}`} />
      <ListGroup dividerInset={isNarrow ? 14 : 66}>
        {requests.map(slot => (
          <RequestRow key={slot.id} slot={slot} />
        ))}
      </ListGroup>
    </>
  );
}

function RequestRow({slot: {id, dj}}: {slot: ManagedSlot}) {
  const navigation = useNavigation();
  const confirmation = useConfirmLineupSlot();
  const rejection = useRejectLineupSlot();
  const isPending = rejection.isPending || confirmation.isPending;
  const isNarrow = useIsNarrowLayout();
  return (
    <ListRow
      leading={
        !isNarrow && (
          <Avatar id={dj.id} name={dj.name} url={dj.photoThumbUrl} size={40} />
        )
      }
      title={dj.name}
      subtitle="Requested"
      subtitleColor="warningText"
      onPress={() => navigation.navigate('DjProfile', {djId: dj.id})}
      trailing={
        <View style={styles.buttons}>
          <RoundButton
            icon="close"
            accessibilityLabel={`Reject ${dj.name}`}
            variant="neutral"
            size={36}
            isDisabled={isPending}
            onPress={() => rejection.mutate(id, {onError: showErrorToast})}
          />
          <Button
            label="Confirm"
            accessibilityLabel={`Confirm ${dj.name}`}
            variant="tinted"
            size="small"
            isDisabled={isPending}
            onPress={() => confirmation.mutate(id, {onError: showErrorToast})}
          />
        </View>
      }
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 64},
  buttons: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});
