import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common/EmptyState';

export function MemberSelectionPrompt(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="people-outline"
      title={t('directory.emptyDetail')}
      message={t('directory.emptyDetailHint')}
    />
  );
}
