import { isGroupMember, type Group } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { CoverScrollView } from '../../../components/common/coverHeader/CoverScrollView';
import { LinkedText } from '../../../components/common/LinkedText';
import { ListRow } from '../../../components/common/ListRow';
import { GroupRules } from '../../../components/groups/GroupRules';
import { GROUP_VISIBILITY_ICONS } from '../../../constants/icons';
import { useAccount } from '../../../hooks/useAccount';
import { formatMonthYear } from '../../../utils/formatDate';
import { GroupWelcome } from './GroupWelcome';
import { LeadersSection } from './LeadersSection';
import { useStyles } from './styles';

export function AboutTab({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { description, visibility, memberCount, createdAt } = group;
  const isMember = isGroupMember(useAccount(), group.id);
  return (
    <CoverScrollView tabIndex={0}>
      <View style={styles.about}>
        <Card>
          {description === '' ? (
            <AppText color="textSecondary">{t('groups.about.noDescription')}</AppText>
          ) : (
            <LinkedText text={description} selectable />
          )}
        </Card>
        <LeadersSection groupId={group.id} />
        <GroupRules rules={group.rules} />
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
        {isMember && <GroupWelcome group={group} />}
      </View>
    </CoverScrollView>
  );
}
