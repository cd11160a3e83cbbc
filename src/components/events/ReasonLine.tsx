import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {typography} from '../../theme';
import {AppText} from '../basics/AppText';
import {Icon, type IconName} from '../basics/Icon';

export type Reason = {icon: IconName; text: string};

type ReasonLineProps = {reason: Reason; numberOfLines: number};

/** Why an event is recommended. */
export function ReasonLine({reason, numberOfLines}: ReasonLineProps) {
  const lineHeight =
    typography.caption.lineHeight *
    Math.min(useWindowDimensions().fontScale, 2);
  return (
    <View style={styles.line}>
      <View style={[styles.icon, {height: lineHeight}]}>
        <Icon name={reason.icon} size={15} color="accentText" />
      </View>
      <AppText
        variant="caption"
        color="accentText"
        numberOfLines={numberOfLines}
        style={styles.text}>
        {reason.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', gap: 5},
  icon: {justifyContent: 'center'},
  text: {flex: 1},
});
