import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandLogo } from '../../../components/brand/BrandLogo';
import { Screen } from '../../../components/common/Screen';
import { PostList } from '../../../components/feed/PostList';
import { UnsentNotice } from '../../../components/outbox/UnsentNotice';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useBrand } from '../../../hooks/useBrand';
import { useIsCompactHeight } from '../../../hooks/useIsCompactHeight';
import { useIsTabletLayout } from '../../../hooks/useIsSplitLayout';
import { selectSession } from '../../../reducers/session.reducer';
import { useTheme } from '../../../theme';
import { InboxButton } from './InboxButton';
import { NewMembersStrip } from './NewMembersStrip';
import { WelcomeCard } from './WelcomeCard';

const MAX_LARGE_TITLE_LENGTH = 20;

export function FeedScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  const brand = useBrand();
  const isCompactHeight = useIsCompactHeight();
  const isTablet = useIsTabletLayout();
  const { isLargeText } = useTheme();
  const isWelcomeShown = useAppSelector((state) => selectSession(state).isWelcomeShown);
  return (
    <Screen
      title={brand.name}
      accessibleTitle={t('feed.title')}
      leading={<BrandLogo brand={brand} size="sm" />}
      hasLargeTitle={
        brand.name.length <= MAX_LARGE_TITLE_LENGTH && !isCompactHeight && !isLargeText
      }
      actions={[
        {
          icon: 'people-outline',
          label: t('feed.members'),
          onPress: () => navigation.navigate('Directory'),
        },
      ]}
      trailing={<InboxButton />}
      primaryAction={{
        icon: 'create-outline',
        label: t('feed.newPost'),
        onPress: () => navigation.navigate('PostComposer', {}),
      }}
    >
      <UnsentNotice />
      <PostList
        groupId={null}
        // A tablet shows the new members beside the Feed.
        afterFirstPost={!isTablet && <NewMembersStrip />}
        welcome={isWelcomeShown ? <WelcomeCard /> : null}
      />
    </Screen>
  );
}
