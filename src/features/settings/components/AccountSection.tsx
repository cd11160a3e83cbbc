import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import type {Me} from '../../../api/generated';
import {ListGroup, ListRow, SectionHeader} from '../../../components';
import {SignOutSheet} from '../../../components/account/SignOutSheet';
import {ROLE_LABELS} from '../roleLabels';
import {DeleteAccountSheet} from './DeleteAccountSheet';

export function AccountSection({me}: {me: Me}) {
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete'>();
  const closeSheet = () => setOpenSheet(undefined);
  return (
    <>
      <SectionHeader title="Account" />
      <ListGroup>
        <ListRow
          icon="account-switch-outline"
          title="Roles"
          value={me.roles.map(role => ROLE_LABELS[role].title).join(', ')}
          onPress={() => navigation.navigate('Roles')}
        />
        <ListRow
          icon="logout"
          title="Sign out"
          value={me.email ?? undefined}
          hasChevron={false}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          icon="trash-can-outline"
          title="Delete account"
          isDestructive
          onPress={() => setOpenSheet('delete')}
        />
      </ListGroup>
      <SignOutSheet isOpen={openSheet === 'signOut'} onClose={closeSheet} />
      <DeleteAccountSheet
        isOpen={openSheet === 'delete'}
        hasDjPage={me.djId !== null}
        onClose={closeSheet}
      />
    </>
  );
}
