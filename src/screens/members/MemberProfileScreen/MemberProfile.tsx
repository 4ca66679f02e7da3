import { compact } from 'es-toolkit/array/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollViewProps } from 'react-native';
import { InlineError } from '../../../components/common/InlineError';
import { Notice } from '../../../components/common/Notice';
import { AboutSection } from '../../../components/profiles/AboutSection';
import { ContactSection } from '../../../components/profiles/ContactSection';
import { ProfileLayout } from '../../../components/profiles/ProfileLayout';
import { useBlockedMemberIds } from '../../../hooks/chats/useBlockedMemberIds';
import type { MemberSummary } from '../../../types/MemberSummary';
import { CompanyStaffRow } from './CompanyStaffRow';
import { GroupSection } from './GroupSection';
import { MemberActions } from './MemberActions';
import { RecentPosts } from './RecentPosts';
import { useProfileContent } from './useProfileContent';

interface MemberProfileProps extends Pick<ScrollViewProps, 'onScroll'> {
  member: MemberSummary;
}

export function MemberProfile({ member, onScroll }: MemberProfileProps): ReactElement {
  const { t } = useTranslation();
  const { filledFields, commonValues, contacts, groupIds, commonGroupIds, failedSubscription } =
    useProfileContent(member);
  const isBlocked = useBlockedMemberIds().has(member.id);
  const isCompany = member.badges.includes('company');
  const commonItems = compact([
    ...commonValues.map(({ value }) => value),
    commonGroupIds.length > 0 && t('profiles.groups.count', { count: commonGroupIds.length }),
  ]);
  const contactSection = <ContactSection contacts={contacts} />;

  return (
    <ProfileLayout
      memberId={member.id}
      filledFields={filledFields}
      action={<MemberActions member={member} filledFields={filledFields} contacts={contacts} />}
      onScroll={onScroll}
    >
      <InlineError error={failedSubscription?.error} onRetry={failedSubscription?.retry} />
      {!isCompany && commonItems.length > 0 && (
        <Notice
          icon="sparkles"
          message={t('profiles.inCommon', { items: commonItems.join(' · ') })}
        />
      )}
      <AboutSection memberId={member.id} filledFields={filledFields} commonValues={commonValues} />
      {isCompany && contactSection}
      {isCompany && <CompanyStaffRow companyName={member.displayName} />}
      <GroupSection groupIds={groupIds} commonGroupIds={commonGroupIds} />
      {!isBlocked && <RecentPosts authorId={member.id} groupIds={groupIds} />}
      {!isCompany && contactSection}
    </ProfileLayout>
  );
}
