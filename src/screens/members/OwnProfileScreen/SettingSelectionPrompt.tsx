import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common/EmptyState';

export function SettingSelectionPrompt(): ReactElement {
  const { t } = useTranslation();
  return <EmptyState icon="settings-outline" title={t('members.ownProfile.emptyDetail')} />;
}
