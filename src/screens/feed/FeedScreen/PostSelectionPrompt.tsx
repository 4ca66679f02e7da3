import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common/EmptyState';

export function PostSelectionPrompt(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="newspaper-outline"
      title={t('feed.emptyDetail.title')}
      message={t('feed.emptyDetail.message')}
    />
  );
}
