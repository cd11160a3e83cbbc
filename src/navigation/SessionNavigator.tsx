import {ActivityIndicator, StyleSheet} from 'react-native';
import {useMe} from '../api/me';
import {QueryContent, Screen} from '../components';
import {useSession} from '../session/useSession';
import {colors} from '../theme';
import {RootNavigator} from './RootNavigator';

/** Selects the signed-out, onboarding or main screens. */
export function SessionNavigator() {
  const {status} = useSession();
  return status === 'signedIn' ? (
    <SignedInNavigator />
  ) : (
    <RootNavigator group="signedOut" />
  );
}

function SignedInNavigator() {
  const meQuery = useMe();
  if (!meQuery.data) {
    return (
      <Screen>
        <QueryContent
          query={meQuery}
          skeleton={
            <ActivityIndicator
              accessibilityLabel="Loading"
              color={colors.textSecondary}
              style={styles.spinner}
            />
          }>
          {() => null}
        </QueryContent>
      </Screen>
    );
  }
  const group = meQuery.data.isOnboarded ? 'main' : 'onboarding';
  return <RootNavigator key={group} group={group} />;
}

const styles = StyleSheet.create({
  spinner: {flex: 1},
});
