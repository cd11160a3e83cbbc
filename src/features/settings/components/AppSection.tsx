import {useNavigation} from '@react-navigation/native';

import {
  Icon,
  ListGroup,
  ListRow,
  SectionHeader,
  SwitchRow,
} from '../../../components';
import {useLegalPages} from '../../../components/account/useLegalPages';
import {useDataSaver} from '../../../offline/preferences';

const externalLinkIcon = (
  <Icon name="open-in-new" size={17} color="textSecondary" />
);

export function AppSection() {
  const navigation = useNavigation();
  const {isDataSaverOn, setDataSaverOn} = useDataSaver();
  const {openTerms, openPrivacyPolicy} = useLegalPages();
  return (
    <>
      <SectionHeader title="App" />
      <ListGroup>
        <SwitchRow
          icon="signal-cellular-2"
          title="Data saver"
          subtitle="Clips wait for a tap"
          value={isDataSaverOn}
          onValueChange={setDataSaverOn}
        />
        <ListRow
          icon="calendar-sync-outline"
          title="Calendar subscription"
          onPress={() => navigation.navigate('CalendarFeed')}
        />
        <ListRow
          icon="account-cancel-outline"
          title="Blocked accounts"
          onPress={() => navigation.navigate('BlockedAccounts')}
        />
        <ListRow
          role="link"
          icon="file-document-outline"
          title="Terms"
          accessory={externalLinkIcon}
          onPress={openTerms}
        />
        <ListRow
          role="link"
          icon="shield-lock-outline"
          title="Privacy Policy"
          accessory={externalLinkIcon}
          onPress={openPrivacyPolicy}
        />
      </ListGroup>
    </>
  );
}
