// Must precede every module that uses Intl or crypto.
import './src/services/native/polyfills';

import notifee from '@notifee/react-native';
import once from 'lodash/once';
import {AppRegistry} from 'react-native';

import {name as appName} from './app.json';
import {App} from './src/App';
import {createNativeServices} from './src/services/native/createNativeServices';
import {handleNotificationEvent} from './src/services/native/localNotifications';

notifee.onBackgroundEvent(handleNotificationEvent);

// Android mounts the root again when it recreates the activity.
const getServices = once(createNativeServices);

function Root(buildSettings) {
  return <App services={getServices(buildSettings)} />;
}

AppRegistry.registerComponent(appName, () => Root);
