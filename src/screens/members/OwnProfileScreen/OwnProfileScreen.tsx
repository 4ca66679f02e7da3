import { listFilledFields } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PasskeyOffer } from '../../../components/auth/PasskeyOffer';
import { Card } from '../../../components/common/Card';
import { CardSection } from '../../../components/common/CardSection';
import { CountBadge } from '../../../components/common/CountBadge';
import { ListRow } from '../../../components/common/ListRow';
import { Screen } from '../../../components/common/Screen';
import { Spinner } from '../../../components/common/Spinner';
import { Tag } from '../../../components/common/Tag';
import { LegalLinks } from '../../../components/members/LegalLinks';
import { AboutSection } from '../../../components/profiles/AboutSection';
import { ContactSection } from '../../../components/profiles/ContactSection';
import { OwnProfileActions } from '../../../components/profiles/ProfileActions';
import { ProfileLayout } from '../../../components/profiles/ProfileLayout';
import { useSessionRevocation } from '../../../components/auth/useSessionRevocation';
import { usePendingAdminTaskCount } from '../../../hooks/admin/useAdminQueues';
import { useSignOut } from '../../../hooks/auth/useSignOut';
import { useOwnDeletionRequest } from '../../../hooks/deletion/useOwnDeletionRequest';
import { useContactDetails } from '../../../hooks/members/useContactDetails';
import { useOwnValues, useProfileFields } from '../../../hooks/members/useProfileFields';
import { useAccount } from '../../../hooks/useAccount';
import { useServices } from '../../../hooks/useServices';
import { openUrl } from '../../../utils/openUrl';
import { DataExportRow } from './DataExportRow';
import { ProfileSuggestions } from './ProfileSuggestions';
import { RouteRow } from './RouteRow';

export function OwnProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const { supportEmail } = useServices().config;
  const signOut = useSignOut();
  const { revokeSessions, isRevoking } = useSessionRevocation();
  const adminTaskCount = usePendingAdminTaskCount();
  const deletionRequest = useOwnDeletionRequest().value;
  const filledFields = listFilledFields(useProfileFields().value ?? [], useOwnValues().value ?? {});
  const contacts = useContactDetails(account.id).value;

  return (
    <Screen title={t('members.ownProfile.title')} hasLargeTitle>
      <ProfileLayout
        memberId={account.id}
        filledFields={filledFields}
        action={<OwnProfileActions />}
      >
        <PasskeyOffer />
        {account.isOrganizationAdmin && (
          <Card isPadded={false}>
            <RouteRow
              routeName="Administration"
              icon="shield-checkmark-outline"
              trailing={<CountBadge count={adminTaskCount} />}
            />
          </Card>
        )}
        <ProfileSuggestions />
        <AboutSection memberId={account.id} filledFields={filledFields} />
        {contacts && <ContactSection contacts={contacts} />}
        <CardSection title={t('members.ownProfile.settings')} isPadded={false}>
          <RouteRow routeName="NotificationSettings" icon="notifications-outline" />
          <RouteRow routeName="CalendarSubscription" icon="calendar-outline" />
          <RouteRow routeName="PrivacySettings" icon="lock-closed-outline" />
          <RouteRow routeName="BlockedMembers" icon="ban-outline" />
        </CardSection>
        <CardSection title={t('members.ownProfile.account')} isPadded={false}>
          <RouteRow routeName="ChangeEmail" icon="mail-outline" />
          <RouteRow routeName="Passkeys" icon="key-outline" />
          <ListRow
            icon="help-circle-outline"
            title={t('members.ownProfile.support')}
            onPress={() => openUrl(`mailto:${supportEmail}`)}
          />
          <DataExportRow />
          <RouteRow
            routeName="DataDeletion"
            icon="trash-outline"
            trailing={
              deletionRequest && (
                <Tag label={t('members.ownProfile.deletionPending')} tint="amber" />
              )
            }
          />
          <ListRow
            icon="phone-portrait-outline"
            title={t('auth.revocation.action')}
            subtitle={t('auth.revocation.hint')}
            trailing={isRevoking && <Spinner />}
            disabled={isRevoking}
            onPress={() => revokeSessions()}
          />
          <ListRow
            icon="log-out-outline"
            title={t('members.ownProfile.signOut')}
            isDestructive
            onPress={() => void signOut()}
          />
        </CardSection>
        <LegalLinks />
      </ProfileLayout>
    </Screen>
  );
}
