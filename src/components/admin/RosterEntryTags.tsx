import { getMembershipStatus, HOUR_MS } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import type { RosterPerson } from '../../types/RosterPerson';
import { Tag } from '../common/Tag';
import { MemberBadges } from '../members/MemberBadges';

const STATUS_TINTS = {
  due: 'blue',
  overdue: 'pink',
  lapsed: 'neutral',
  left: 'neutral',
  deceased: 'neutral',
} as const;

interface RosterEntryTagsProps {
  person: RosterPerson;
  /** False in a list of one membership status. */
  hasStatusTag?: boolean;
}

export function RosterEntryTags({
  person,
  hasStatusTag = true,
}: RosterEntryTagsProps): ReactElement {
  const { t } = useTranslation();
  const status = getMembershipStatus(person, useNow(HOUR_MS));
  return (
    <>
      {person.profile && <MemberBadges badges={person.profile.badges} />}
      {hasStatusTag && status !== 'current' && (
        <Tag label={t(`lifecycle.statuses.${status}`)} tint={STATUS_TINTS[status]} />
      )}
      {person.isSuspended && <Tag label={t('admin.roster.statuses.suspended')} tint="red" />}
      {person.memberId === null && person.endReason === null && (
        <Tag label={t('admin.roster.statuses.neverSignedIn')} tint="amber" />
      )}
    </>
  );
}
