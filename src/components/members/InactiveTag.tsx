import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../common/Tag';

export function InactiveTag(): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t('groups.members.inactiveTag')} tint="amber" />;
}
