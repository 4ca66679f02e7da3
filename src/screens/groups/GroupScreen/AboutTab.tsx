import type { Group } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { LinkedText } from '../../../components/common/LinkedText';
import { ListRow } from '../../../components/common/ListRow';
import { GroupAvatar } from '../../../components/groups/GroupAvatar';
import { GROUP_VISIBILITY_ICONS } from '../../../constants/groupVisibilityIcons';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatMonthYear } from '../../../utils/formatDate';
import { useStyles } from './styles';

export function AboutTab({ group, isMember }: { group: Group; isMember: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { name, description, visibility, memberCount, createdAt, chatChannelId } = group;
  return (
    <FormScrollView>
      <Card style={styles.introduction}>
        <View style={styles.identity}>
          <GroupAvatar group={group} size="lg" />
          <AppText variant="title" style={styles.name}>
            {name}
          </AppText>
        </View>
        {description === '' ? (
          <AppText color="textSecondary">{t('groups.about.noDescription')}</AppText>
        ) : (
          <LinkedText text={description} selectable />
        )}
        {isMember && (
          <Button
            icon="chatbubbles"
            label={t('groups.about.openChat')}
            onPress={() => navigation.navigate('Conversation', { channelId: chatChannelId })}
          />
        )}
      </Card>
      <Card isPadded={false}>
        <ListRow
          icon={GROUP_VISIBILITY_ICONS[visibility]}
          title={t(`groups.visibility.${visibility}.label`)}
          subtitle={t(`groups.visibility.${visibility}.description`)}
        />
        <ListRow
          icon="people-outline"
          title={t('groups.about.memberCount', { count: memberCount })}
        />
        <ListRow
          icon="calendar-outline"
          title={t('groups.about.created', { date: formatMonthYear(createdAt) })}
        />
      </Card>
    </FormScrollView>
  );
}
