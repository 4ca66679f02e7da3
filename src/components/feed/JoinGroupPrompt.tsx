import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { EmptyState } from '../common/EmptyState';

export function JoinGroupPrompt({ title }: { title?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="people-outline"
      title={title ?? t('feed.joinPrompt.title')}
      message={t('feed.joinPrompt.message')}
      action={{
        label: t('feed.joinPrompt.action'),
        onPress: () =>
          navigation.navigate('GroupsTab', {
            screen: 'Groups',
            params: { tab: 'discover' },
          }),
      }}
    />
  );
}
