import type { SharedKind } from '@clubroom/domain';
import type { IconName } from '../types/icon';

export const SHARED_KIND_ICONS: Record<SharedKind, IconName> = {
  media: 'images-outline',
  file: 'document-text-outline',
  link: 'link-outline',
};
