import {Platform, type ViewProps} from 'react-native';

/**
 * For the parent of controls with the `tab` role. VoiceOver ignores that role,
 * and announces tabs only inside a `tabbar`, which Android does not accept.
 */
export const tabListProps: ViewProps =
  Platform.OS === 'ios'
    ? {accessibilityRole: 'tabbar', collapsable: false}
    : {role: 'tablist'};
