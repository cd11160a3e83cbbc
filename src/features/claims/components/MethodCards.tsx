import {StyleSheet, View} from 'react-native';
import type {ClaimCreateMethod} from '../../../api/generated';
import {AppText, IconTile} from '../../../components';
import {ChoiceCard} from '../../../components/controls/ChoiceCard';
import {EqualColumns} from '../../../components/layout/EqualColumns';
import {spacing} from '../../../theme';

const METHODS = [
  {
    method: 'code',
    icon: 'pound',
    title: 'Post a code',
    description: 'On your social profile or listing page',
  },
  {
    method: 'evidence',
    icon: 'image-outline',
    title: 'Send evidence',
    description: 'A booking email, contract or artist login',
  },
] as const;

type MethodCardsProps = {
  value: ClaimCreateMethod;
  onChange: (method: ClaimCreateMethod) => void;
};

export function MethodCards({value, onChange}: MethodCardsProps) {
  return (
    <View role="radiogroup">
      <EqualColumns>
        {METHODS.map(({method, icon, title, description}) => (
          <ChoiceCard
            key={method}
            accessibilityLabel={title}
            accessibilityHint={description}
            isSelected={method === value}
            onPress={() => onChange(method)}>
            <IconTile icon={icon} />
            <AppText variant="buttonMedium" style={styles.title}>
              {title}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {description}
            </AppText>
          </ChoiceCard>
        ))}
      </EqualColumns>
    </View>
  );
}

const styles = StyleSheet.create({
  title: {marginTop: spacing.md, marginBottom: 2},
});
