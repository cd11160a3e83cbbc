import xor from 'lodash/xor';

import {getErrorMessage} from '../../api/apiError';
import type {Role} from '../../api/generated';
import {useMe, useUpdateMe} from '../../api/me';
import {
  AppText,
  Banner,
  FormScreen,
  ListGroup,
  ListRow,
  ScreenTitle,
  StackHeader,
  SwitchRow,
} from '../../components';
import {ROLE_LABELS} from './roleLabels';

export function RolesScreen() {
  const savedRoles = useMe().data?.roles ?? [];
  const updateMe = useUpdateMe();
  const pendingRoles = updateMe.isPending ? updateMe.variables.roles : null;
  const roles = pendingRoles ?? savedRoles;

  function renderSwitch(role: Role) {
    return (
      <SwitchRow
        {...ROLE_LABELS[role]}
        value={roles.includes(role)}
        onValueChange={() => updateMe.mutate({roles: xor(roles, [role])})}
      />
    );
  }

  return (
    <FormScreen header={<StackHeader />}>
      <ScreenTitle
        title="Roles"
        subtitle="One account can go out, play and put on nights."
      />
      {updateMe.isError && (
        <Banner
          tone="danger"
          title="Not saved"
          message={getErrorMessage(updateMe.error)}
        />
      )}
      <ListGroup>
        <ListRow {...ROLE_LABELS.fan} value="Always on" />
        {renderSwitch('dj')}
        {renderSwitch('promoter')}
        {roles.includes('moderator') && (
          <ListRow {...ROLE_LABELS.moderator} value="Set by Setlight" />
        )}
      </ListGroup>
      <AppText variant="caption" color="textSecondary">
        Turning a role off deletes nothing. Your DJ page, brands and events stay
        yours, and opening a studio turns its role back on.
      </AppText>
    </FormScreen>
  );
}
