import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import type { ScreenProps } from '../../../types/navigation';

export function FeedScreen({ navigation }: ScreenProps<'Feed'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('feed.title')}
      hasLargeTitle
      actions={[
        {
          icon: 'people-circle-outline',
          label: t('feed.members'),
          onPress: () => navigation.navigate('Directory'),
        },
      ]}
    >
      <EmptyState icon="people-outline" title={t('feed.joinPrompt.title')} />
    </Screen>
  );
}
