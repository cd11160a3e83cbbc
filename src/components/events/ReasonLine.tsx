import {StyleSheet, View} from 'react-native';
import {AppText} from '../basics/AppText';
import {Icon, type IconName} from '../basics/Icon';

export type Reason = {icon: IconName; text: string};

type ReasonLineProps = {reason: Reason; numberOfLines: number};

/** Why an event is recommended. */
export function ReasonLine({reason, numberOfLines}: ReasonLineProps) {
  return (
    <View style={styles.line}>
      <Icon name={reason.icon} size={15} color="accentText" />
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
  line: {flexDirection: 'row', alignItems: 'center', gap: 5},
  text: {flex: 1},
});
