import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useWithdrawClaim} from '../../../api/claims';
import {Button, ConfirmSheet, showToast} from '../../../components';

export function WithdrawClaimButton({claimId}: {claimId: string}) {
  const navigation = useNavigation();
  const withdrawClaim = useWithdrawClaim();
  const [isOpen, setIsOpen] = useState(false);

  function handleSuccess() {
    setIsOpen(false);
    showToast('Claim withdrawn');
    navigation.goBack();
  }

  return (
    <>
      <Button
        label="Withdraw claim"
        variant="plain"
        size="medium"
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Withdraw your claim?"
        message="We delete it and anything you uploaded. You can claim the page again with the same code."
        confirmLabel="Withdraw"
        isDestructive
        isLoading={withdrawClaim.isPending}
        error={withdrawClaim.error}
        onConfirm={() =>
          withdrawClaim.mutate(claimId, {onSuccess: handleSuccess})
        }
      />
    </>
  );
}
