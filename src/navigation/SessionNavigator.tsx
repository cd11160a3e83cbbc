import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useMe} from '../api/me';
import {QueryContent, ScrollScreen, Wordmark} from '../components';
import {useSession} from '../session/useSession';
import {colors, spacing} from '../theme';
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
      <ScrollScreen>
        <QueryContent query={meQuery} skeleton={<LaunchIndicator />}>
          {() => null}
        </QueryContent>
      </ScrollScreen>
    );
  }
  const group = meQuery.data.isOnboarded ? 'main' : 'onboarding';
  return <RootNavigator key={group} group={group} />;
}

function LaunchIndicator() {
  return (
    <View style={styles.launch}>
      <Wordmark />
      <ActivityIndicator
        accessibilityLabel="Loading"
        color={colors.textSecondary}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  launch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
  },
});
