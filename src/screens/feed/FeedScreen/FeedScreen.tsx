import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PasskeyOffer } from '../../../components/auth/PasskeyOffer';
import { BrandLogo } from '../../../components/brand/BrandLogo';
import { Screen } from '../../../components/common/Screen';
import { PostList } from '../../../components/feed/PostList';
import { UnsentNotice } from '../../../components/outbox/UnsentNotice';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useBrand } from '../../../hooks/useBrand';
import { useIsSplitLayout } from '../../../hooks/useIsSplitLayout';
import { NewMembersStrip } from './NewMembersStrip';

export function FeedScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  const brand = useBrand();
  const isSplit = useIsSplitLayout();
  return (
    <Screen
      title={brand.name}
      accessibleTitle={t('feed.title')}
      leading={<BrandLogo brand={brand} size="sm" />}
      // The list pane is narrower, and its header also holds the primary action.
      hasLargeTitle={!isSplit}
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
      <PostList groupId={null} afterFirstPost={<NewMembersStrip />} header={<PasskeyOffer />} />
    </Screen>
  );
}
