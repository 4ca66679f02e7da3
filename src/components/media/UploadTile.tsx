import type { DraftAttachment } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/useAppStore';
import { isUploadRejected, selectUpload } from '../../reducers/uploads.reducer';
import { createStyles, MAX_BAR_FONT_SCALE } from '../../theme';
import { describeFile, getFileIcon } from '../../utils/media/describeFile';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { MediaImage } from './MediaImage';
import { UploadOverlay } from './UploadOverlay';

interface UploadTileProps {
  attachment: DraftAttachment;
  isDeferred: boolean;
  onRemove: () => void;
  onRetry: () => void;
}

export function UploadTile({
  attachment,
  isDeferred,
  onRemove,
  onRetry,
}: UploadTileProps): ReactElement {
  const { id, kind, fileName, thumbnailUrl, url, localUri } = attachment;
  const { t } = useTranslation();
  const styles = useStyles();
  const upload = useAppSelector((state) => selectUpload(state, id));

  return (
    <View style={styles.tile}>
      <View style={styles.preview}>
        <Icon name={getFileIcon(attachment.mime)} size="xl" color="primaryText" />
        {kind === 'photo' && (
          <MediaImage
            url={thumbnailUrl ?? url}
            localUri={localUri}
            style={StyleSheet.absoluteFill}
          />
        )}
        {kind === 'video' && thumbnailUrl !== null && (
          <>
            <MediaImage url={thumbnailUrl} style={StyleSheet.absoluteFill} />
            <View style={[styles.badge, styles.videoBadge]}>
              <Icon name="videocam" size="xs" color="onMedia" />
            </View>
          </>
        )}
        {(!isDeferred || isUploadRejected(upload)) && (
          <UploadOverlay upload={upload} fileName={fileName} onRetry={onRetry} />
        )}
      </View>
      {kind === 'file' && (
        <View style={styles.details}>
          <AppText
            variant="small"
            weight="semibold"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {fileName}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {describeFile(attachment)}
          </AppText>
        </View>
      )}
      <AppPressable
        aria-label={t('media.removeAttachment', { fileName })}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <View style={styles.badge}>
          <Icon name="close" size="sm" color="onMedia" />
        </View>
      </AppPressable>
    </View>
  );
}

const useStyles = createStyles(({ borderWidths, colors, iconSizes, radii, sizes, spacing }) => ({
  tile: {
    flexDirection: 'row',
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  preview: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget * 2,
    height: sizes.touchTarget * 2,
    backgroundColor: colors.primarySoft,
  },
  details: {
    justifyContent: 'center',
    maxWidth: sizes.touchTarget * 4,
    paddingLeft: spacing.md,
    paddingRight: spacing.xxl,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: iconSizes.lg,
    height: iconSizes.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  videoBadge: { position: 'absolute', left: spacing.xs, bottom: spacing.xs },
}));
