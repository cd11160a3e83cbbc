import type {StyleProp, ViewStyle} from 'react-native';

import {useServices} from '../../services/ServicesProvider';
import {Banner} from '../feedback/Banner';
import {useNotificationPermission} from './useNotificationPermission';

type PermissionBannerProps = {message: string; style?: StyleProp<ViewStyle>};

/** Renders nothing while the phone allows notifications. */
export function PermissionBanner({message, style}: PermissionBannerProps) {
  const {links} = useServices();
  const {status, requestPermission} = useNotificationPermission();
  if (status === undefined || status === 'granted') {
    return null;
  }
  return (
    <Banner
      icon="bell-off-outline"
      title="Alerts are off"
      message={message}
      action={
        status === 'blocked'
          ? {label: 'Settings', onPress: () => links.openAppSettings()}
          : {label: 'Turn on', onPress: requestPermission}
      }
      style={style}
    />
  );
}
