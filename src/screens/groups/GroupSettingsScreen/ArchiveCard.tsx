import { isGroupArchived, type Group } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { groupsApi } from '../../../api/groups.api';
import { Card } from '../../../components/common/Card';
import { NavigationRow } from '../../../components/common/NavigationRow';
import { Spinner } from '../../../components/common/Spinner';
import { useDialogs } from '../../../hooks/useDialogs';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { showErrorToast, showToast } from '../../../utils/toast';

/** Archives `group`, or reopens it. */
export function ArchiveCard({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const isOnline = useIsOnline();
  const [setArchived, { isLoading }] = groupsApi.useSetGroupArchivedMutation();
  const { id: groupId, name } = group;
  const isArchived = isGroupArchived(group);
  const action = isArchived ? 'unarchive' : 'archive';

  async function toggleArchived(): Promise<void> {
    const isConfirmed =
      isArchived ||
      (await confirm({
        title: t('groups.settings.archive.title', { name }),
        message: t('groups.settings.archive.message'),
        confirmLabel: t('groups.settings.archive.confirm'),
      }));
    if (!isConfirmed) return;
    await setArchived({ groupId, isArchived: !isArchived }).unwrap();
    showToast(t(`groups.settings.${action}.done`, { name }));
  }

  return (
    <Card isPadded={false}>
      <NavigationRow
        icon={isArchived ? 'lock-open-outline' : 'archive-outline'}
        tint={isArchived ? undefined : 'neutral'}
        title={t(`groups.settings.${action}.action`)}
        subtitle={t(isOnline ? `groups.settings.${action}.hint` : 'common.requiresConnection')}
        trailing={isLoading && <Spinner />}
        hasChevron={false}
        disabled={!isOnline || isLoading}
        onPress={() => void toggleArchived().catch(showErrorToast)}
      />
    </Card>
  );
}
