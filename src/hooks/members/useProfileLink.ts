import { getShareUrl } from '@clubroom/domain';
import { useTranslation } from 'react-i18next';
import type { MemberSummary } from '../../types/MemberSummary';
import { useServices } from '../useServices';

export function useProfileLink({ id, displayName }: MemberSummary): {
  url: string;
  shareLink: () => Promise<void>;
} {
  const { t } = useTranslation();
  const { config, share } = useServices();
  const url = getShareUrl(config.linkBaseUrl, 'members', id);
  const message = t('members.profile.shareText', { name: displayName });
  return { url, shareLink: () => share.share({ message, url }) };
}
