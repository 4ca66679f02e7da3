import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { groupsApi } from '../../../api/groups.api';
import { NavigationRow } from '../../../components/common/NavigationRow';
import { useMyGroups } from '../../../hooks/groups/useMyGroups';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function GroupsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const visibleCount = groupsApi.useCountVisibleGroupsQuery(undefined).data;
  const hiddenGroups = useMyGroups().value?.filter(({ visibility }) => visibility === 'hidden');
  return (
    <NavigationRow
      icon="people-circle-outline"
      title={t('groups.administration.title')}
      subtitle={
        visibleCount === undefined || hiddenGroups === undefined
          ? t('groups.administration.hint')
          : t('groups.administration.summary', { count: visibleCount + hiddenGroups.length })
      }
      onPress={() => navigation.navigate('OrganizationGroups')}
    />
  );
}
