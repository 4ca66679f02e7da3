import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RosterPerson } from '../../types/RosterPerson';
import { Tag } from '../common/Tag';
import { MemberBadges } from '../members/MemberBadges';

export function RosterEntryTags({ person }: { person: RosterPerson }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {person.profile && <MemberBadges badges={person.profile.badges} />}
      {person.isSuspended && <Tag label={t('admin.roster.statuses.suspended')} tint="red" />}
      {person.memberId === null && (
        <Tag label={t('admin.roster.statuses.neverSignedIn')} tint="amber" />
      )}
    </>
  );
}
