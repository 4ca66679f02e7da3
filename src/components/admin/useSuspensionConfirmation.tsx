import type { RequiredSuccession, SuccessorChoice } from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { groupsApi } from '../../api/groups.api';
import type { ConfirmOptions } from '../../context/DialogContext';
import { useMemberLookup } from '../../hooks/members/useMemberLookup';
import { useMemberSearch } from '../../hooks/members/useMemberSearch';
import { useDialogs } from '../../hooks/useDialogs';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SearchField } from '../common/SearchField';
import { MemberRow } from '../members/MemberRow';

/** The sheet scrolls as a whole, so the list is not virtualized. The search reaches the others. */
const MAX_LISTED_CANDIDATE_COUNT = 5;

interface CandidateListProps {
  candidateIds: string[];
  selectedId: string | undefined;
  onSelect: (memberId: string) => void;
}

function CandidateList({ candidateIds, selectedId, onSelect }: CandidateListProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = useMemberSearch(query, { memberIds: candidateIds });
  const memberIds = query.trim() === '' ? candidateIds : matches.map(({ id }) => id);
  return (
    <>
      {candidateIds.length > MAX_LISTED_CANDIDATE_COUNT && (
        <SearchField
          label={t('groups.members.search', { count: candidateIds.length })}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {memberIds.slice(0, MAX_LISTED_CANDIDATE_COUNT).map((id) => (
        <MemberRow
          key={id}
          memberId={id}
          query={query}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
      {memberIds.length === 0 && <ListRow title={t('groups.members.noMatchesTitle')} />}
    </>
  );
}

function SuccessionCard({
  groupName: name,
  candidateIds,
  onSelect,
}: RequiredSuccession & Pick<CandidateListProps, 'onSelect'>): ReactElement {
  const { t } = useTranslation();
  const getMember = useMemberLookup();
  const [successorId, setSuccessorId] = useState(candidateIds[0]);
  const [isChoosing, setIsChoosing] = useState(false);

  function selectSuccessor(memberId: string): void {
    setSuccessorId(memberId);
    setIsChoosing(false);
    onSelect(memberId);
  }

  const outcome =
    successorId === undefined
      ? t('groups.succession.noCandidate')
      : t('groups.succession.successor', { name: getMember(successorId).displayName });
  const changeButton = {
    label: t('groups.succession.change'),
    'aria-label': t('groups.succession.changeLabel', { name }),
    onPress: () => setIsChoosing(true),
  };
  return (
    <Card isPadded={false}>
      <ListRow
        title={<AppText weight="semibold">{name}</AppText>}
        subtitle={isChoosing ? t('groups.departure.chooseSuccessor') : outcome}
        button={candidateIds.length > 1 && !isChoosing ? changeButton : undefined}
      />
      {isChoosing && (
        <CandidateList
          candidateIds={candidateIds}
          selectedId={successorId}
          onSelect={selectSuccessor}
        />
      )}
    </Card>
  );
}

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
