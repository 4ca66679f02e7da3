import type { RequiredSuccession, SuccessorChoice } from '@clubroom/domain';
import { useTranslation } from 'react-i18next';
import { groupsApi } from '../../api/groups.api';
import type { ConfirmOptions } from '../../context/DialogContext';
import { useMemberLookup } from '../../hooks/members/useMemberLookup';
import { useDialogs } from '../../hooks/useDialogs';
import { AppText } from '../common/AppText';
import { SuccessionCard } from './SuccessionCard';

interface SuspensionConfirmation {
  /** True while the affected groups load, before the dialog opens. */
  isLoading: boolean;
  /** Resolves with the `successors` for `suspendMembers`, or with null after a cancellation. */
  confirmSuspension: (
    suspendedIds: string[],
    options: ConfirmOptions,
  ) => Promise<SuccessorChoice[] | null>;
}

/** A confirmation that names the groups that lose their last admin, with a successor picker. */
export function useSuspensionConfirmation(): SuspensionConfirmation {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const getMember = useMemberLookup();
  const [listSuccessions, { isLoading }] = groupsApi.useListRequiredSuccessionsMutation();

  async function readSuccessions(suspendedIds: string[]): Promise<RequiredSuccession[]> {
    return (await listSuccessions({ suspendedIds }).unwrap()).map((succession) => ({
      ...succession,
      candidateIds: succession.candidateIds.filter((id) => getMember(id).status !== 'inactive'),
    }));
  }

  return {
    isLoading,
    confirmSuspension: async (suspendedIds, options) => {
      if (suspendedIds.length === 0) return (await confirm(options)) ? [] : null;
      const successions = await readSuccessions(suspendedIds);
      const selectedIds = new Map<string, string>();
      const content = (
        <>
          {successions.length > 0 && (
            <AppText weight="semibold">
              {t('groups.succession.heading', { count: successions.length })}
            </AppText>
          )}
          {successions.map((succession) => (
            <SuccessionCard
              key={succession.groupId}
              {...succession}
              onSelect={(memberId) => selectedIds.set(succession.groupId, memberId)}
            />
          ))}
          <AppText variant="small" color="textSecondary">
            {t('groups.succession.hiddenGroups')}
          </AppText>
        </>
      );
      if (!(await confirm({ ...options, content }))) return null;
      return successions.flatMap(({ groupId, candidateIds }) => {
        const memberId = selectedIds.get(groupId) ?? candidateIds[0];
        return memberId === undefined ? [] : [{ groupId, memberId }];
      });
    },
  };
}
