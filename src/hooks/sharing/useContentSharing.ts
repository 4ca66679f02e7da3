import { useTranslation } from 'react-i18next';
import { useDialogs } from '../useDialogs';
import { useServices } from '../useServices';

interface PublicPreviewOffer {
  /** Describes what the public page shows. */
  description: string;
  enablePublicPreview: () => Promise<unknown>;
}

interface ContentSharing {
  shareTextAndLink: () => Promise<void>;
  /** Prompts whether to include the text of content that only `audience` can open. */
  showContentChoice: (audience: 'organization' | 'group') => void;
  /** Offers to make the link public before sharing it. */
  showAudienceChoice: (offer: PublicPreviewOffer) => void;
}

export function useContentSharing(message: string, url: string): ContentSharing {
  const { t } = useTranslation();
  const { share } = useServices();
  const { showActionSheet } = useDialogs();

  const shareTextAndLink = () => share.share({ message, url });

  const showContentChoice: ContentSharing['showContentChoice'] = (audience) =>
    showActionSheet({
      title: t('sharing.contentTitle'),
      actions: [
        {
          label: t('sharing.linkOnly'),
          description: t(`sharing.linkOnlyHint.${audience}`),
          icon: 'link-outline',
          onPress: () => share.share({ message: '', url }),
        },
        {
          label: t('sharing.textAndLink'),
          description: t('sharing.textAndLinkHint'),
          icon: 'document-text-outline',
          onPress: shareTextAndLink,
        },
      ],
    });

  const showAudienceChoice = ({ description, enablePublicPreview }: PublicPreviewOffer) =>
    showActionSheet({
      title: t('sharing.audienceTitle'),
      actions: [
        {
          label: t('sharing.anyone'),
          description,
          icon: 'globe-outline',
          requiresConnection: true,
          onPress: () => enablePublicPreview().then(shareTextAndLink),
        },
        {
          label: t('sharing.membersOnly'),
          description: t('sharing.membersOnlyHint'),
          icon: 'lock-closed-outline',
          onPress: () => showContentChoice('organization'),
        },
      ],
    });

  return { shareTextAndLink, showContentChoice, showAudienceChoice };
}
