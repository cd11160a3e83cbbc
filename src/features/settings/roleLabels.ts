import type {Role} from '../../api/generated';
import type {IconName} from '../../components';

type RoleLabel = {title: string; subtitle: string; icon: IconName};

export const ROLE_LABELS: Record<Role, RoleLabel> = {
  fan: {title: 'Fan', subtitle: 'Follows and saves', icon: 'heart-outline'},
  dj: {title: 'DJ', subtitle: 'Clips, gigs and mixes', icon: 'headphones'},
  promoter: {
    title: 'Promoter',
    subtitle: 'Events and brands',
    icon: 'bullhorn-outline',
  },
  moderator: {
    title: 'Moderator',
    subtitle: 'Claims and reports',
    icon: 'shield-check-outline',
  },
};
