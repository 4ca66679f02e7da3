import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common/EmptyState';

export function GroupSelectionPrompt(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="people-outline"
      title={t('groups.list.selectionTitle')}
      message={t('groups.list.selectionMessage')}
    />
  );
}
