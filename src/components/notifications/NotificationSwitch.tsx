import type {NotificationSettings} from '../../api/generated';
import {
  useNotificationSettings,
  useUpdateNotificationSetting,
} from '../../api/notifications';
import type {IconName} from '../basics/Icon';
import {showErrorToast} from '../feedback/toast';
import {SwitchRow} from '../lists/SwitchRow';

type SettingName = keyof NotificationSettings;

const LABELS: Record<SettingName, {title: string; icon: IconName}> = {
  newEvents: {title: 'Gigs from DJs I follow', icon: 'account-music-outline'},
  savedEventChanges: {
    title: 'Changes to saved events',
    icon: 'bookmark-outline',
  },
  lineupChanges: {title: 'Lineup requests', icon: 'playlist-music-outline'},
  claimResults: {title: 'Claim results', icon: 'check-decagram-outline'},
  clipResults: {title: 'My clips', icon: 'play-box-outline'},
  updateEmails: {title: 'Important updates', icon: 'email-alert-outline'},
  digestEmails: {title: 'Daily digest', icon: 'email-newsletter'},
};

type NotificationSwitchProps = {name: SettingName; subtitle?: string};

/** Saves on each toggle, and switches back if the request fails. */
export function NotificationSwitch({name, subtitle}: NotificationSwitchProps) {
  const {data: settings} = useNotificationSettings();
  const update = useUpdateNotificationSetting(name);
  return (
    <SwitchRow
      {...LABELS[name]}
      subtitle={subtitle}
      isDisabled={settings === undefined}
      value={update.isPending ? update.variables : (settings?.[name] ?? false)}
      onValueChange={isOn => update.mutateAsync(isOn).catch(showErrorToast)}
    />
  );
}
