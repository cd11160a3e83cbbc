import truncate from 'lodash/truncate';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {AppText} from '../basics/AppText';
import {TextButton} from '../controls/TextButton';

const COLLAPSED_LENGTH = 180;
const LONG_NAME_LENGTH = 18;

type ProfileNameProps = {name: string; variant?: 'display' | 'displayLarge'};

export function ProfileName({name, variant = 'display'}: ProfileNameProps) {
  return (
    <AppText
      role="heading"
      variant={variant}
      style={[styles.name, name.length > LONG_NAME_LENGTH && styles.longName]}>
      {name}
    </AppText>
  );
}

/** A bio or description. Long text starts collapsed. */
export function ProfileDescription({text}: {text: string}) {
  const [isExpanded, setIsExpanded] = useState(false);
  const excerpt = truncate(text, {
    length: COLLAPSED_LENGTH,
    separator: ' ',
    omission: '…',
  });
  if (!text) {
    return null;
  }
  return (
    <View style={styles.description}>
      <AppText selectable>{isExpanded ? text : excerpt}</AppText>
      {excerpt !== text && (
        <TextButton
          label={isExpanded ? 'Show less' : 'Read more'}
          size="small"
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  name: {flexShrink: 1},
  longName: {fontSize: 28, lineHeight: 32},
  description: {gap: spacing.xs, marginTop: spacing.buttonGap},
  toggle: {alignSelf: 'flex-start'},
});
