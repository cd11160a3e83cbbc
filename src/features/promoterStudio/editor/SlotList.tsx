import clamp from 'lodash/clamp';
import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import {
  AppText,
  Avatar,
  Icon,
  ListGroup,
  ListRow,
  useIsLargeText,
} from '../../../components';
import {useIsNarrowLayout} from '../../../components/layout/useIsNarrowLayout';
import {colors, radii, sizes, spacing, type ColorName} from '../../../theme';
import {joinDetails} from '../../../utils';
import type {FieldErrors} from '../../../utils/fieldErrors';
import type {DraftSlot} from '../draft/draftSlots';
import {findConflictingSlot} from '../draft/setTimes';

const MIN_ROW_HEIGHT = 64;

type SlotStatus = {text: string; color: ColorName};

type SlotListProps = {
  slots: DraftSlot[];
  errors: FieldErrors;
  onOpen: (slot: DraftSlot) => void;
  onMove: (fromIndex: number, toIndex: number) => void;
};

export function SlotList({slots, errors, onOpen, onMove}: SlotListProps) {
  const dividerInset = useIsNarrowLayout() ? sizes.touchTarget : 96;
  return (
    <ListGroup dividerInset={dividerInset}>
      {slots.map((slot, index) => (
        <SlotRow
          key={slot.key}
          slot={slot}
          status={getSlotStatus(slots, index, errors[slot.key])}
          onPress={() => onOpen(slot)}
          onDrop={rowCount =>
            onMove(index, clamp(index + rowCount, 0, slots.length - 1))
          }
        />
      ))}
    </ListGroup>
  );
}

function getSlotStatus(
  slots: DraftSlot[],
  index: number,
  error?: string,
): SlotStatus {
  const slot = slots[index];
  if (error) {
    return {text: error, color: 'dangerText'};
  }
  const conflictingSlot = findConflictingSlot(slots, slot);
  if (conflictingSlot) {
    return {
      text: `Same time as ${conflictingSlot.dj.name}`,
      color: 'warningText',
    };
  }
  const details = joinDetails(
    slot.isB2b && `b2b with ${slots[index - 1].dj.name}`,
    slot.room,
    slot.dj.isNewPage && 'New, unclaimed page',
  );
  return {text: details || 'Confirmed', color: 'textSecondary'};
}

type SlotRowProps = {
  slot: DraftSlot;
  status: SlotStatus;
  onPress: () => void;
  /** `rowCount` is negative for a drag upwards. */
  onDrop: (rowCount: number) => void;
};

function SlotRow({slot, status, onPress, onDrop}: SlotRowProps) {
  const {dj, startTime} = slot;
  const isNarrow = useIsNarrowLayout();
  const isLargeText = useIsLargeText();
  const timeLabel = startTime || 'Set time';
  const heightRef = useRef(MIN_ROW_HEIGHT);
  const [isDragged, setIsDragged] = useState(false);
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{translateY: dragOffset.value}],
  }));
  const dragGesture = usePanGesture({
    runOnJS: true,
    minDistance: 2,
    onActivate: () => setIsDragged(true),
    onUpdate: ({translationY}) => dragOffset.set(translationY),
    onDeactivate: ({translationY, canceled}) => {
      setIsDragged(false);
      dragOffset.set(0);
      if (!canceled) {
        onDrop(Math.round(translationY / heightRef.current));
      }
    },
  });

  return (
    <Animated.View
      testID="slot-row"
      onLayout={event => {
        heightRef.current = event.nativeEvent.layout.height;
      }}
      style={[styles.row, isDragged && styles.draggedRow, dragStyle]}>
      {/* Screen reader users reorder with the buttons in the slot's sheet. */}
      <GestureDetector gesture={dragGesture}>
        <View aria-hidden testID="drag-handle" style={styles.handle}>
          <Icon name="drag-vertical" size={22} color="textMuted" />
        </View>
      </GestureDetector>
      <ListRow
        isFlush
        leading={
          !isNarrow && (
            <Avatar
              id={dj.id ?? slot.key}
              name={dj.name}
              url={dj.photoThumbUrl}
              size={40}
            />
          )
        }
        title={dj.name}
        subtitle={status.text}
        subtitleColor={status.color}
        value={isLargeText ? timeLabel : undefined}
        accessory={
          !isLargeText && (
            <View style={styles.time}>
              <AppText
                variant="buttonMedium"
                isTabular
                color={startTime ? 'textPrimary' : 'accentText'}>
                {timeLabel}
              </AppText>
            </View>
          )
        }
        onPress={onPress}
        style={styles.content}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    minHeight: MIN_ROW_HEIGHT,
    paddingRight: spacing.md,
  },
  draggedRow: {
    zIndex: 1,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceRaised,
  },
  handle: {
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: {flex: 1},
  time: {
    justifyContent: 'center',
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceRaised,
  },
});
