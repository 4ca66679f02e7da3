import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PasskeyOffer } from '../../../components/auth/PasskeyOffer';
import { Screen } from '../../../components/common/Screen';
import { PostList } from '../../../components/feed/PostList';
import { UnsentNotice } from '../../../components/outbox/UnsentNotice';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function FeedScreen(): ReactElement {
  const navigation = useAppNavigation();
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
      primaryAction={{
        icon: 'create-outline',
        label: t('feed.newPost'),
        onPress: () => navigation.navigate('PostComposer', {}),
      }}
    >
      <UnsentNotice />
      <PostList groupId={null} header={<PasskeyOffer />} />
    </Screen>
  );
}
