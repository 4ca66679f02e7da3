import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { BrandLogo } from '../../../components/brand/BrandLogo';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { Screen } from '../../../components/common/Screen';
import { PostList } from '../../../components/feed/PostList';
import { ScheduledNewsCell } from '../../../components/feed/ScheduledNewsRow';
import { UnsentNotice } from '../../../components/outbox/UnsentNotice';
import { useAccount } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useBrand } from '../../../hooks/useBrand';
import { useIsCompactHeight } from '../../../hooks/useIsCompactHeight';
import { useIsTabletLayout } from '../../../hooks/useIsSplitLayout';
import { selectSession } from '../../../reducers/session.reducer';
import { useTheme } from '../../../theme';
import { InboxButton } from './InboxButton';
import { NewMembersStrip } from './NewMembersStrip';
import { NextEventCard } from './NextEventCard';
import { useStyles } from './styles';
import { WelcomeCard } from './WelcomeCard';

/** In dp of window width. The logo and the header's buttons take about half of it. */
const LARGE_TITLE_WIDTH_PER_CHARACTER = 26;
const FILTERS = ['all', 'news', 'groups'] as const;

export function FeedScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { t } = useTranslation();
  const styles = useStyles();
  const { isOrganizationAdmin } = useAccount();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const brand = useBrand();
  const isCompactHeight = useIsCompactHeight();
  const isTablet = useIsTabletLayout();
  const { width } = useWindowDimensions();
  const { isLargeText } = useTheme();
  const isWelcomeShown = useAppSelector((state) => selectSession(state).isWelcomeShown);
  return (
    <Screen
      title={brand.name}
      accessibleTitle={t('feed.title')}
      leading={<BrandLogo brand={brand} size="sm" />}
      hasLargeTitle={
        brand.name.length * LARGE_TITLE_WIDTH_PER_CHARACTER <= width &&
        !isTablet &&
        !isCompactHeight &&
        !isLargeText
      }
      isTitleWrapped={!isLargeText}
      actions={[
        { icon: 'search', label: t('search.title'), onPress: () => navigation.navigate('Search') },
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
      <ChipGroup
        label={t('feed.filters.label')}
        options={FILTERS}
        getOptionLabel={(option) => t(`feed.filters.${option}`)}
        value={filter}
        onChange={setFilter}
        style={styles.filters}
      />
      {filter === 'all' ? (
        <PostList
          groupId={null}
          // A tablet shows both beside the Feed.
          afterFirstPost={
            !isTablet && (
              <>
                <NextEventCard />
                <NewMembersStrip />
              </>
            )
          }
          welcome={isWelcomeShown ? <WelcomeCard /> : null}
        />
      ) : (
        <PostList
          key={filter}
          groupId={null}
          filter={filter}
          header={filter === 'news' && isOrganizationAdmin && <ScheduledNewsCell />}
        />
      )}
    </Screen>
  );
}
