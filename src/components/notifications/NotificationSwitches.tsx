import {useNavigation} from '@react-navigation/native';

import {useNotificationSettings} from '../../api/notifications';
import {ListGroup} from '../lists/ListGroup';
import {ListRow} from '../lists/ListRow';
import {NotificationSwitch} from './NotificationSwitch';

/** The two switches that fans use most, and a row that opens all settings. */
export function NotificationSwitches() {
  const navigation = useNavigation();
  // A switch without its setting would read as off.
  const {isLoadingError} = useNotificationSettings();
  return (
    <ListGroup>
      {!isLoadingError && <NotificationSwitch name="newEvents" />}
      {!isLoadingError && <NotificationSwitch name="savedEventChanges" />}
      <ListRow
        icon="bell-outline"
        title="Reminders and emails"
        onPress={() => navigation.navigate('NotificationSettings')}
      />
    </ListGroup>
  );
}
