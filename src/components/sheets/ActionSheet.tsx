import {View} from 'react-native';
import type {IconName} from '../basics/Icon';
import {ListRow} from '../lists/ListRow';
import {Sheet, type SheetProps} from './Sheet';

export type SheetAction = {
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
  onPress: () => void;
};

type ActionSheetProps = Omit<SheetProps, 'children'> & {actions: SheetAction[]};

/** Calls `onClose` and then the `onPress` of the chosen action. */
export function ActionSheet({actions, ...sheetProps}: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map(action => (
          <ListRow
            key={action.label}
            isFlush
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            isDestructive={action.isDestructive}
            hasChevron={false}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
