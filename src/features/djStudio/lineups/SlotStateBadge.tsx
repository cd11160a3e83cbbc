import type {ComponentProps} from 'react';

import type {SlotState} from '../../../api/generated';
import {Badge} from '../../../components';

const BADGES: Record<SlotState, ComponentProps<typeof Badge>> = {
  confirmed: {label: 'Confirmed', tone: 'success', icon: 'check'},
  requested: {label: 'Requested', tone: 'warning', icon: 'clock-outline'},
  rejected: {label: 'Turned down', tone: 'danger', icon: 'close'},
  declined: {label: 'Declined', tone: 'neutral', icon: 'minus'},
};

export function SlotStateBadge({state}: {state: SlotState}) {
  return <Badge {...BADGES[state]} />;
}
