import {useNavigation} from '@react-navigation/native';

import {ListGroup} from '../lists/ListGroup';
import {ListRow} from '../lists/ListRow';
import {NotificationSwitch} from './NotificationSwitch';

/** The two switches that fans use most, and the way to the others. */
export function NotificationSwitches() {
  const navigation = useNavigation();
  return (
    <ListGroup>
      <NotificationSwitch name="newEvents" />
      <NotificationSwitch name="savedEventChanges" />
      <ListRow
        icon="bell-outline"
        title="Reminders and emails"
        onPress={() => navigation.navigate('NotificationSettings')}
      />
    </ListGroup>
  );
}
