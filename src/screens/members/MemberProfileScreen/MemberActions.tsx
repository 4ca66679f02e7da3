import {
  getContactUrl,
  getDirectChannelId,
  type ContactDetails,
  type ContactKind,
  type FilledField,
} from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconAction } from '../../../components/common/IconButton';
import { Notice } from '../../../components/common/Notice';
import { CONTACT_ICONS } from '../../../components/profiles/ContactSection';
import { OwnProfileActions, ProfileActions } from '../../../components/profiles/ProfileActions';
import { useBlockedMemberIds } from '../../../hooks/chats/useBlockedMemberIds';
import { useBlockAction } from '../../../hooks/chats/useBlockAction';
import { useMemberId } from '../../../hooks/useAccount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useServices } from '../../../hooks/useServices';
import type { MemberSummary } from '../../../types/MemberSummary';
import { createContactCard } from '../../../utils/members/createContactCard';
import { openUrl } from '../../../utils/openUrl';
import { showErrorToast } from '../../../utils/toast';

interface MemberActionsProps {
  member: MemberSummary;
  filledFields: FilledField[];
  contacts: ContactDetails;
}

/** The ways to reach `member`, or the reason why they cannot be messaged. */
export function MemberActions({
  member,
  filledFields,
  contacts,
}: MemberActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { files } = useServices();
  const ownId = useMemberId();
  const isBlocked = useBlockedMemberIds().has(member.id);
  const blockAction = useBlockAction(member.id);

  function getContactAction(kind: ContactKind): IconAction | null {
    const value = contacts[kind];
    if (value === null) return null;
    return {
      icon: CONTACT_ICONS[kind],
      label: t(`profiles.contacts.${kind}.action`),
      onPress: () => openUrl(getContactUrl(kind, value)),
    };
  }

  function saveContact(): Promise<void> {
    const text = createContactCard(member, filledFields, contacts);
    return files
      .openTextFile({ text, fileName: `${member.displayName}.vcf`, mime: 'text/x-vcard' })
      .catch(showErrorToast);
  }

  if (member.id === ownId) return <OwnProfileActions />;
  if (member.status === 'inactive')
    return <Notice tint="neutral" message={t('members.profile.inactive')} />;
  if (isBlocked) {
    return (
      <Notice
        tint="neutral"
        icon="ban-outline"
        message={t('members.profile.blocked')}
        action={blockAction}
      />
    );
  }
  const websiteAction = member.badges.includes('company') && getContactAction('website');
  return (
    <ProfileActions
      buttons={[
        {
          label: t('members.profile.message'),
          icon: 'chatbubble',
          disabled: member.status === 'loading',
          onPress: () =>
            navigation.navigate('Conversation', {
              channelId: getDirectChannelId(ownId, member.id),
            }),
        },
        // Without its icon, it fits beside Message at 320 dp.
        ...(websiteAction
          ? [{ ...websiteAction, icon: undefined, variant: 'secondary' as const }]
          : []),
      ]}
      iconActions={compact([
        getContactAction('phone'),
        getContactAction('email'),
        !!(contacts.phone ?? contacts.email ?? contacts.website) && {
          icon: 'person-add-outline' as const,
          label: t('profiles.contacts.save'),
          onPress: saveContact,
        },
      ])}
    />
  );
}
