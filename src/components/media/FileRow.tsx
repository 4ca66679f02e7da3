import { isLocalAttachment, PDF_MIME, sanitizeFileName } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFileDownload } from '../../hooks/media/useFileDownload';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { createStyles } from '../../theme';
import { describeFile, getFileIcon } from '../../utils/media/describeFile';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { HighlightedText } from '../search/HighlightedText';
import type { AttachmentProps } from './attachmentProps';
import { TransferProgress } from './TransferProgress';

const SURFACE_COLORS = { icon: 'primaryText', name: 'text', details: 'textSecondary' } as const;
const OWN_BUBBLE_COLORS = {
  icon: 'onPrimary',
  name: 'onPrimary',
  details: 'onPrimarySecondary',
} as const;

/** Opens a PDF in place. Any other file, HTML and SVG included, goes to the system unrendered. */
export function FileRow({
  attachment,
  documentPath,
  variant = 'card',
  onLongPress,
  query = '',
}: AttachmentProps & { query?: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { percent, toggleDownload } = useFileDownload(attachment, documentPath, 'openFile');
  const colors = variant === 'ownBubble' ? OWN_BUBBLE_COLORS : SURFACE_COLORS;
  const fileName = sanitizeFileName(attachment.fileName);
  const isPdf = attachment.mime === PDF_MIME;
  const isLocal = isLocalAttachment(attachment);
  const isDownload = !isPdf && !isLocal;
  const downloadLabel = percent === null ? 'media.download' : 'media.cancelDownload';

  return (
    <AppPressable
      onPress={() =>
        // The PDF page has no access to local files.
        isPdf && !isLocal
          ? navigation.navigate('PdfViewer', { attachment, documentPath })
          : void toggleDownload()
      }
      onLongPress={onLongPress}
      style={[styles.row, variant === 'card' && styles.card]}
    >
      <Icon
        name={getFileIcon(attachment.mime)}
        color={colors.icon}
        label={t(isDownload ? downloadLabel : 'media.open')}
      />
      <View style={styles.details}>
        <AppText
          variant={variant === 'card' ? 'small' : 'body'}
          weight="semibold"
          color={colors.name}
          numberOfLines={2}
        >
          <HighlightedText text={fileName} query={query} />
        </AppText>
        <AppText variant="caption" color={colors.details}>
          {describeFile(attachment)}
        </AppText>
        {percent !== null && (
          <View style={styles.progress}>
            <TransferProgress
              label={t('media.downloading', { fileName })}
              percent={percent}
              color={colors.icon}
            />
          </View>
        )}
      </View>
      {isDownload && (
        <Icon
          name={percent === null ? 'download-outline' : 'close-circle-outline'}
          size="md"
          color={colors.details}
        />
      )}
    </AppPressable>
  );
}

const useStyles = createStyles(({ borderWidths, colors, radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  card: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  details: { flexGrow: 1, flexShrink: 1 },
  progress: { position: 'absolute', left: 0, right: 0, top: '100%' },
}));
