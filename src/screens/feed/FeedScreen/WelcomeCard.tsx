import { isGroupMember, type Group } from '@clubroom/domain';
import { sortBy } from 'es-toolkit/array/sortBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { groupsApi } from '../../../api/groups.api';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { LinkedText } from '../../../components/common/LinkedText';
import { Tag } from '../../../components/common/Tag';
import { GroupAvatar } from '../../../components/groups/GroupAvatar';
import { GroupJoinButton } from '../../../components/groups/GroupJoinButton';
import { useAccount } from '../../../hooks/useAccount';
import { useAppearance } from '../../../hooks/useAppearance';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { useBrand } from '../../../hooks/useBrand';
import { useLastDefined } from '../../../hooks/useLastDefined';
import { useSubscription } from '../../../hooks/useSubscription';
import { welcomeDismissed } from '../../../reducers/session.reducer';
import { formatGroupSummary } from '../../../utils/groups/groupTexts';
import { useStyles } from './styles';

const MAX_GROUP_COUNT = 3;

function WelcomeGroupRow({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMember = isGroupMember(useAccount(), group.id);
  return (
    <View style={styles.groupRow}>
      <GroupAvatar group={group} />
      <View style={styles.groupTexts}>
        <AppText weight="semibold" numberOfLines={2}>
          {group.name}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {formatGroupSummary(group)}
        </AppText>
      </View>
      {isMember ? (
        <View>
          <Tag label={t('feed.welcome.joined')} icon="checkmark" tint="green" />
        </View>
      ) : (
        <GroupJoinButton group={group} isCompact />
      )}
    </View>
  );
}

/** The largest public groups, which one tap joins. */
function WelcomeGroups(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const hasGroups = useAccount().groupIds.length > 0;
  const largestGroups = useSubscription(groupsApi.endpoints.getLargestGroups, undefined);
  const publicGroups = (useLastDefined(largestGroups.value) ?? []).filter(
    ({ visibility }) => visibility === 'public',
  );
  // By name, so that joining a group does not move the rows.
  const groups = sortBy(publicGroups.slice(0, MAX_GROUP_COUNT), ['name']);

  return (
    <View style={styles.groups}>
      <AppText variant="headline">
        {t(hasGroups ? 'feed.welcome.groups' : 'feed.joinPrompt.title')}
      </AppText>
      {groups.map((group) => (
        <WelcomeGroupRow key={group.id} group={group} />
      ))}
      <Button
        isCompact
        variant="text"
        label={t('feed.joinPrompt.action')}
        onPress={() =>
          navigation.navigate('GroupsTab', { screen: 'Groups', params: { tab: 'discover' } })
        }
      />
    </View>
  );
}

export function WelcomeCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const organizationName = useBrand().name;
  const { isOrganizationAdmin } = useAccount();
  const appearance = useAppearance().value;

  return (
    <View style={styles.welcome}>
      <Card isPadded={false}>
        <View style={styles.greeting}>
          <AppText role="heading" aria-level={2} variant="title" style={styles.greetingTitle}>
            {t('feed.welcome.title', { organizationName })}
          </AppText>
          <LinkedText text={appearance?.welcomeText || t('feed.welcome.defaultText')} />
          <IconButton
            icon="close"
            label={t('feed.welcome.close')}
            onPress={() => dispatch(welcomeDismissed())}
            style={styles.closeButton}
          />
        </View>
        {isOrganizationAdmin ? (
          <Button
            label={t('feed.welcome.setUp')}
            onPress={() =>
              navigation.navigate('ProfileTab', { screen: 'Administration', initial: false })
            }
            style={styles.setupButton}
          />
        ) : (
          <WelcomeGroups />
        )}
      </Card>
    </View>
  );
}
