import {StyleSheet, Text} from 'react-native';

import {colors} from '../../../theme';
import {splitAtMatch} from '../splitAtMatch';

/** Inherits the font of the text that contains it. */
export function HighlightedName({name, query}: {name: string; query: string}) {
  const [before, match, after] = splitAtMatch(name, query);
  return (
    <>
      {before}
      <Text testID="match" style={styles.match}>
        {match}
      </Text>
      {after}
    </>
  );
}

const styles = StyleSheet.create({
  match: {color: colors.accentText},
});
