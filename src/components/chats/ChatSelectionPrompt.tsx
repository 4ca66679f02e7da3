import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/EmptyState';

export function ChatSelectionPrompt(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('chats.emptyDetail.title')}
      message={t('chats.emptyDetail.message')}
    />
  );
}
