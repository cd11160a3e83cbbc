import {StyleSheet, View} from 'react-native';

import {useDeleteMe} from '../../../api/me';
import {ConfirmSheet, ListRow, showToast} from '../../../components';
import {spacing} from '../../../theme';

type DeleteAccountSheetProps = {
  isOpen: boolean;
  hasDjPage: boolean;
  onClose: () => void;
};

export function DeleteAccountSheet({
  isOpen,
  hasDjPage,
  onClose,
}: DeleteAccountSheetProps) {
  const deleteMe = useDeleteMe(({needsManualAppleRevocation}) =>
    showToast(
      needsManualAppleRevocation
        ? 'Your account is deleted. Also remove Setlight under Sign in with Apple in Settings.'
        : 'Your account is deleted.',
    ),
  );

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title="Delete your account?"
      message="This can’t be undone."
      confirmLabel="Delete my account"
      cancelLabel="Keep my account"
      isDestructive
      isLoading={deleteMe.isPending}
      error={deleteMe.error}
      onConfirm={() => deleteMe.mutate()}
      onClose={onClose}>
      <View style={styles.consequences}>
        <ListRow
          isFlush
          icon="trash-can-outline"
          title="Your data is removed"
          subtitle="Follows, saves, clips, tracks, mixes, brands and drafts."
        />
        {hasDjPage && (
          <ListRow
            isFlush
            icon="account-music-outline"
            title="Your DJ page becomes unclaimed"
            subtitle="It keeps its gigs, without your bio and photo."
          />
        )}
        <ListRow
          isFlush
          icon="calendar-check-outline"
          title="Published events stay"
          subtitle="You won’t be able to edit or cancel them."
        />
      </View>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({consequences: {gap: spacing.xs}});
