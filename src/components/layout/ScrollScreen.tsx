import {useRef, type RefObject} from 'react';
import {
  ScrollView,
  StyleSheet,
  type ScrollViewInstance,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {spacing} from '../../theme';
import {PullToRefresh} from '../lists/PullToRefresh';
import {Screen, type ScreenProps} from './Screen';
import {useBottomPadding} from './useBottomPadding';
import {useRevealFocusedInput} from './useRevealFocusedInput';

export type ScrollScreenProps = ScreenProps & {
  scrollRef?: RefObject<ScrollViewInstance | null>;
  onRefresh?: () => Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
};

/** A `Screen` whose content scrolls inside the screen gutter. */
export function ScrollScreen({
  scrollRef,
  onRefresh,
  contentStyle,
  children,
  ...screenProps
}: ScrollScreenProps) {
  const bottomPadding = useBottomPadding();
  const defaultRef = useRef<ScrollViewInstance>(null);
  const scrollViewRef = scrollRef ?? defaultRef;
  useRevealFocusedInput(scrollViewRef);
  return (
    <Screen {...screenProps}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
        contentContainerStyle={[
          styles.content,
          {paddingBottom: screenProps.footer ? spacing.xl : bottomPadding},
          contentStyle,
        ]}>
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: spacing.gutter},
});
