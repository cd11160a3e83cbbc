import {StackActions, useNavigation} from '@react-navigation/native';
import {EmptyState} from '../feedback/EmptyState';
import {ScrollScreen} from '../layout/ScrollScreen';
import {StackHeader} from '../layout/StackHeader';

export function EventNotFoundScreen() {
  const navigation = useNavigation();
  return (
    <ScrollScreen header={<StackHeader />}>
      <EmptyState
        icon="calendar-remove-outline"
        title="This event isn’t listed"
        message="It may have been taken down, or the link may be wrong."
        action={{
          label: 'Browse events',
          onPress: () =>
            navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Events'})),
        }}
      />
    </ScrollScreen>
  );
}
