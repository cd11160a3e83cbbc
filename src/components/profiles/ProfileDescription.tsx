import truncate from 'lodash/truncate';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {AppText} from '../basics/AppText';
import {TextButton} from '../controls/TextButton';

const COLLAPSED_LENGTH = 180;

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
      <AppText selectable>
        {isExpanded ? text : excerpt.replace(/[.,;:]…$/, '…')}
      </AppText>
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
  description: {gap: spacing.xs, marginTop: spacing.buttonGap},
  toggle: {alignSelf: 'flex-start'},
});
