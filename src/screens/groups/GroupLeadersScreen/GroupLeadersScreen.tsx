import { LEADER_ROLES, type Group } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { Card } from '../../../components/common/Card';
import { CardSection } from '../../../components/common/CardSection';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { NavigationRow } from '../../../components/common/NavigationRow';
import { RowIcon } from '../../../components/common/RowIcon';
import { GroupAdminScreen } from '../../../components/groups/GroupAdminScreen';
import { GroupMemberRow } from '../../../components/groups/GroupMemberRow';
import { useMemberMenu } from '../../../components/groups/useMemberMenu';
import { useGroupLeaders } from '../../../hooks/groups/useGroupLeaders';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { ScreenProps } from '../../../types/navigation';

function LeaderSections({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const groupId = group.id;
  const leaders = useGroupLeaders(groupId);
  const menu = useMemberMenu(group);
  return (
    <>
      <AsyncContent result={leaders}>
        {(memberships) => (
          <FormScrollView>
            {LEADER_ROLES.map((role) => (
              <CardSection
                key={role}
                title={t(`groups.members.sections.${role}s`)}
                isPadded={false}
              >
                {memberships
                  .filter((membership) => membership.role === role)
                  .map((membership) => (
                    <GroupMemberRow
                      key={membership.id}
                      membership={membership}
                      tags={null}
                      action={menu.renderButton(membership)}
                    />
                  ))}
                <NavigationRow
                  leading={<RowIcon name="person-add" />}
                  title={t(`groups.roles.${role}.add`)}
                  subtitle={t(`groups.roles.${role}.description`)}
                  onPress={() => navigation.navigate('AssignGroupRole', { groupId, role })}
                />
              </CardSection>
            ))}
            <Card isPadded={false}>
              <NavigationRow
                leading={<RowIcon name="swap-horizontal" />}
                title={t('groups.departure.transferAdminRole')}
                subtitle={t('groups.departure.transferAdminRoleHint')}
                onPress={() =>
                  navigation.navigate('GroupSuccessor', { groupId, departure: 'stepDown' })
                }
              />
            </Card>
          </FormScrollView>
        )}
      </AsyncContent>
      {menu.titleSheet}
    </>
  );
}

export function GroupLeadersScreen({ route }: ScreenProps<{ groupId: string }>): ReactElement {
  const { t } = useTranslation();
  return (
    <GroupAdminScreen
      groupId={route.params.groupId}
      title={t('groups.roles.title')}
      background="background"
    >
      {(group) => <LeaderSections group={group} />}
    </GroupAdminScreen>
  );
}
