import type { GroupVisibility, ProfileField, SharedKind } from '@clubroom/domain';
import type { IconName } from '../types/icon';

export const FIELD_TYPE_ICONS: Record<ProfileField['type'], IconName> = {
  text: 'text-outline',
  choice: 'list-outline',
  tags: 'pricetags-outline',
};

export const GROUP_VISIBILITY_ICONS: Record<GroupVisibility, IconName> = {
  public: 'globe-outline',
  request: 'lock-closed-outline',
  hidden: 'eye-off-outline',
};

export const SHARED_KIND_ICONS: Record<SharedKind, IconName> = {
  media: 'images-outline',
  file: 'document-text-outline',
  link: 'link-outline',
};
