import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import { useGroup } from '../../../hooks/groups/useGroup';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { ScreenProps } from '../../../types/navigation';
import { GroupPage } from './GroupPage';

export function GroupScreen({ route }: ScreenProps<{ groupId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const group = useGroup(route.params.groupId);
  if (group.value) return <GroupPage group={group.value} />;
  return (
    <Screen title={t('groups.page.title')}>
      <AsyncContent
        result={group}
        empty={
          <EmptyState
            icon="people-outline"
            title={t('groups.page.unavailableTitle')}
            message={t('groups.page.unavailableMessage')}
            action={{
              label: t('groups.page.browse'),
              onPress: () => navigation.navigate('GroupsTab', { screen: 'Groups' }),
            }}
          />
        }
      >
        {() => null}
      </AsyncContent>
    </Screen>
  );
}
