import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { UploadState } from '../../reducers/uploads.reducer';
import { createStyles, MAX_BAR_FONT_SCALE } from '../../theme';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { TransferProgress } from './TransferProgress';

interface UploadOverlayProps {
  upload: UploadState | undefined;
  fileName: string;
  onRetry: () => void;
}

const CAPTION_PROPS = {
  variant: 'caption',
  weight: 'semibold',
  color: 'onMedia',
  maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
} as const;

/** Covers a preview with the progress of its upload, or with "Failed" and a retry action. */
export function UploadOverlay({
  upload,
  fileName,
  onRetry,
}: UploadOverlayProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();

  if (upload?.status === 'failed') {
    return (
      <AppPressable
        aria-label={t('media.retryUpload', { fileName })}
        onPress={onRetry}
        style={styles.overlay}
      >
        <Icon name="refresh" color="onMedia" />
        <View style={styles.failedTag}>
          <AppText {...CAPTION_PROPS}>{t('media.failed')}</AppText>
        </View>
      </AppPressable>
    );
  }
  if (upload?.status !== 'uploading') return null;
  return (
    <View style={styles.overlay}>
      <AppText {...CAPTION_PROPS} aria-hidden>
        {t('media.percent', { percent: upload.percent })}
      </AppText>
      <TransferProgress
        label={t('media.uploading', { fileName })}
        percent={upload.percent}
        color="onMedia"
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    backgroundColor: colors.scrim,
  },
  failedTag: {
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.dangerFill,
  },
}));
