import type { GroupVisibility } from '@clubroom/domain';
import type { IconName } from '../types/icon';

export const GROUP_VISIBILITY_ICONS: Record<GroupVisibility, IconName> = {
  public: 'globe-outline',
  request: 'lock-closed-outline',
  hidden: 'eye-off-outline',
};
