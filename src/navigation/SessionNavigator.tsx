import {useSession} from '../session/useSession';
import {RootNavigator} from './RootNavigator';

export function SessionNavigator() {
  const {status} = useSession();
  return <RootNavigator group={status === 'signedIn' ? 'main' : 'signedOut'} />;
}
