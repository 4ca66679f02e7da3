import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common/EmptyState';

export function EventSelectionPrompt(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="calendar-outline"
      title={t('events.list.selectTitle')}
      message={t('events.list.selectMessage')}
    />
  );
}
