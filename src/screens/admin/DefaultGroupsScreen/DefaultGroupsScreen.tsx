import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppList } from '../../../components/common/AppList';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { EmptyState } from '../../../components/common/EmptyState';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { GroupAvatar } from '../../../components/groups/GroupAvatar';
import { createStyles } from '../../../theme';
import { useDefaultGroups } from './useDefaultGroups';

export function DefaultGroupsScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { groups, setGroupDefault } = useDefaultGroups();
  return (
    <Screen title={t('assignments.defaults.title')} background="surface">
      <AsyncContent
        result={groups}
        empty={
          <EmptyState
            icon="people-outline"
            title={t('assignments.noGroups')}
            message={t('assignments.noGroupsHint')}
          />
        }
      >
        {(data) => (
          <AppList
            data={data}
            keyExtractor={({ id }) => id}
            ListHeaderComponent={
              <Notice message={t('assignments.defaults.message')} style={styles.notice} />
            }
            renderItem={({ item: group }) => (
              <SwitchRow
                leading={<GroupAvatar group={group} />}
                label={group.name}
                description={t(`groups.visibility.${group.visibility}.label`)}
                value={group.isDefault}
                requiresConnection
                onValueChange={(isDefault) => setGroupDefault(group.id, isDefault)}
              />
            )}
          />
        )}
      </AsyncContent>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  notice: { margin: spacing.lg, marginBottom: spacing.sm },
}));
