import type { RequiredSuccession } from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberLookup } from '../../hooks/members/useMemberLookup';
import { useMemberSearch } from '../../hooks/members/useMemberSearch';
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

export function SuccessionCard({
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
