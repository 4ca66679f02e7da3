import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common/EmptyState';

export function MessageSelectionPrompt(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('search.emptyDetail')}
      message={t('search.emptyDetailHint')}
    />
  );
}
