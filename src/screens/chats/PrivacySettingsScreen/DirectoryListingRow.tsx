import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { profilesApi } from '../../../api/profiles.api';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { useMemberSummary } from '../../../hooks/members/useMemberSummary';
import { useMemberId } from '../../../hooks/useAccount';
import { showErrorToast } from '../../../utils/toast';

export function DirectoryListingRow(): ReactElement {
  const { t } = useTranslation();
  const member = useMemberSummary(useMemberId());
  const [setUnlisted, { isLoading, originalArgs }] = profilesApi.useSetUnlistedMutation();
  const { isUnlisted } = isLoading && originalArgs ? originalArgs : member;
  return (
    <SwitchRow
      label={t('profiles.listing.label')}
      description={t('profiles.listing.description')}
      value={!isUnlisted}
      disabled={isLoading || member.status === 'loading'}
      requiresConnection
      onValueChange={(isListed) =>
        void setUnlisted({ isUnlisted: !isListed }).unwrap().catch(showErrorToast)
      }
    />
  );
}
