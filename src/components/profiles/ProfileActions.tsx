import {RoundButton} from '../controls/RoundButton';
import {SafetyMenuButton} from '../safety/SafetyMenuButton';

type ProfileActionsProps = {
  targetType: 'dj' | 'brand';
  profile: {id: string; name: string; isOwner: boolean};
  hasOwner?: boolean;
  onShare: () => void;
};

/** Share, and for everyone but the owner the menu that reports or blocks. */
export function ProfileActions({
  targetType,
  profile,
  hasOwner,
  onShare,
}: ProfileActionsProps) {
  return (
    <>
      <RoundButton
        icon="export-variant"
        accessibilityLabel="Share"
        variant="overlay"
        onPress={onShare}
      />
      {!profile.isOwner && (
        <SafetyMenuButton
          targetType={targetType}
          targetId={profile.id}
          name={profile.name}
          hasOwner={hasOwner}
        />
      )}
    </>
  );
}
