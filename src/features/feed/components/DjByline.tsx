import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {DjSummary} from '../../../api/generated';
import {AppText, Avatar, Touchable, VerifiedMark} from '../../../components';
import {colors, spacing} from '../../../theme';

type DjBylineProps = {
  dj: DjSummary;
  /** The line below the name. */
  detail: ReactNode;
  /** Controls at the end of the row. */
  children?: ReactNode;
};

export function DjByline({dj, detail, children}: DjBylineProps) {
  const navigation = useNavigation();
  const openProfile = () => navigation.navigate('DjProfile', {djId: dj.id});

  return (
    <View style={styles.row}>
      <Touchable aria-hidden focusable={false} onPress={openProfile}>
        <Avatar
          id={dj.id}
          name={dj.name}
          url={dj.photoThumbUrl}
          style={styles.avatar}
        />
      </Touchable>
      <View style={styles.text}>
        <Touchable
          accessibilityLabel={dj.name}
          hitSlop={{top: 18}}
          onPress={openProfile}
          style={styles.nameRow}>
          <AppText variant="title" numberOfLines={1} style={styles.name}>
            {dj.name}
          </AppText>
          {dj.isClaimed && <VerifiedMark />}
        </Touchable>
        {detail}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.buttonGap},
  avatar: {borderWidth: 1.5, borderColor: colors.textPrimary},
  text: {flex: 1, alignItems: 'flex-start'},
  nameRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
  },
  name: {flexShrink: 1},
});
