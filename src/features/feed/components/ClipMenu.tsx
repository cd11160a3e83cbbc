import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {DjSummary} from '../../../api/generated';
import {useMe} from '../../../api/me';
import {SafetyMenuButton} from '../../../components/safety/SafetyMenuButton';
import {spacing} from '../../../theme';

type ClipMenuProps = {clipId: string; dj: DjSummary};

/** Report and block. Renders nothing on the user's own clip. */
export const ClipMenu = memo(function ClipMenuContent({
  clipId,
  dj,
}: ClipMenuProps) {
  const {data: me} = useMe();
  if (me?.djId === dj.id) {
    return null;
  }
  return (
    <View style={styles.menu}>
      <SafetyMenuButton targetType="clip" targetId={clipId} name={dj.name} />
    </View>
  );
});

const styles = StyleSheet.create({
  // Drawn above the scrim of the text block that follows.
  menu: {
    zIndex: 1,
    alignSelf: 'flex-end',
    marginRight: spacing.gutter,
    marginBottom: spacing.sm,
  },
});
