import type { ProfileField } from '@clubroom/domain';
import type { IconName } from '../types/icon';

export const FIELD_TYPE_ICONS: Record<ProfileField['type'], IconName> = {
  text: 'text-outline',
  choice: 'list-outline',
  tags: 'pricetags-outline',
};
