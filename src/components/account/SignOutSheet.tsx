import {useSession} from '../../session/useSession';
import {ConfirmSheet} from '../sheets/ConfirmSheet';

type SignOutSheetProps = {isOpen: boolean; onClose: () => void};

export function SignOutSheet({isOpen, onClose}: SignOutSheetProps) {
  const {signOut} = useSession();
  return (
    <ConfirmSheet
      isOpen={isOpen}
      title="Sign out?"
      message="Your follows and saved events will be here when you sign in again."
      confirmLabel="Sign out"
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
