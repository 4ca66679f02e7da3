import { findHighlightRanges, type Attachment } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { HighlightedText } from '../../../components/search/HighlightedText';
import { getFileIcon } from '../../../utils/media/describeFile';
import { useStyles } from './styles';

interface AttachmentLineProps {
  attachments: Attachment[];
  query: string;
}

/** Names the attachment that matches `query`, or else the first one. */
export function AttachmentLine({ attachments, query }: AttachmentLineProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const match = attachments.find(({ fileName }) => findHighlightRanges(fileName, query).length > 0);
  const attachment = match ?? attachments[0];
  if (!attachment) return null;
  const { kind, mime, fileName } = attachment;
  const name = kind === 'file' || (match && kind !== 'voice') ? fileName : t(`media.kinds.${kind}`);

  return (
    <View style={styles.resultLine}>
      <Icon name={kind === 'voice' ? 'mic' : getFileIcon(mime)} size="sm" color="primaryText" />
      <AppText variant="small" color="primaryText" numberOfLines={1} style={styles.resultText}>
        <HighlightedText text={name} query={match ? query : ''} />
        {attachments.length > 1 && t('search.moreAttachments', { count: attachments.length - 1 })}
      </AppText>
    </View>
  );
}
