import type {ModeratedAccount} from '../../../api/generated';
import {
  Avatar,
  Badge,
  ListGroup,
  ListRow,
  SectionHeader,
} from '../../../components';
import {
  createReinstatement,
  createSuspension,
  type ModeratorAction,
  type StartAction,
} from '../moderatorActions';

type AccountSectionProps = {
  title: string;
  account: ModeratedAccount;
  /** Offered when the account owns the DJ page under review. */
  revocation?: ModeratorAction;
  onAction: StartAction;
};

export function AccountSection({
  title,
  account,
  revocation,
  onAction,
}: AccountSectionProps) {
  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>
        <ListRow
          title={account.displayName}
          subtitle={account.email}
          leading={
            <Avatar id={account.id} name={account.displayName} size={40} />
          }
          accessory={
            account.isSuspended && <Badge label="Suspended" tone="danger" />
          }
        />
        {revocation && (
          <ListRow
            title="Revoke claim"
            icon="account-remove-outline"
            isDestructive
            onPress={() => onAction(revocation)}
          />
        )}
        {account.isSuspended ? (
          <ListRow
            title="Reinstate account"
            icon="account-check-outline"
            onPress={() => onAction(createReinstatement(account))}
          />
        ) : (
          <ListRow
            title="Suspend account"
            icon="account-cancel-outline"
            isDestructive
            onPress={() => onAction(createSuspension(account))}
          />
        )}
      </ListGroup>
    </>
  );
}
