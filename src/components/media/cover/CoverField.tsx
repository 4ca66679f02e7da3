import { coverSchema, type Cover } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePictureUpload } from '../../../hooks/media/usePictureUpload';
import { useDialogs } from '../../../hooks/useDialogs';
import { useIsCompactHeight } from '../../../hooks/useIsCompactHeight';
import { createStyles, MAX_BAR_FONT_SCALE } from '../../../theme';
import { AppPressable } from '../../common/AppPressable';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { PictureUploadStatus } from '../PictureUploadStatus';
import { CoverPicture } from './CoverPicture';

interface CoverFieldProps {
  /** The id of the cover's owner, or the form's name before the owner exists. */
  id: string;
  documentPath?: string;
  value: Cover | null;
  onChange: (cover: Cover | null) => void;
  /** `isPending` is true while a picture is being picked, is uploading or has failed. */
  onPendingChange: (isPending: boolean) => void;
}

export function CoverField({
  id,
  documentPath,
  value,
  onChange,
  onPendingChange,
}: CoverFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { showActionSheet } = useDialogs();
  const isCompactHeight = useIsCompactHeight();
  const { localUri, hasPicture, actions, ...uploadStatus } = usePictureUpload({
    kind: 'cover',
    formKey: `cover/${id}`,
    hasValue: value !== null,
    onChange: (result) => onChange(result && coverSchema.parse(result)),
    onPendingChange,
  });

  return (
    <View style={styles.field}>
      <View style={styles.frame}>
        <AppPressable
          onPress={() => showActionSheet({ title: t('media.cover.title'), actions })}
          style={[styles.button, isCompactHeight && styles.compactButton]}
        >
          <CoverPicture
            id={id}
            cover={value}
            documentPath={documentPath}
            localUri={localUri}
            isFullSize
          />
          <View style={styles.caption}>
            <Icon name="camera-outline" size="md" color="onMedia" />
            <AppText
              variant="small"
              weight="semibold"
              color="onMedia"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {t(hasPicture ? 'media.cover.change' : 'media.cover.add')}
            </AppText>
          </View>
        </AppPressable>
      </View>
      <PictureUploadStatus
        {...uploadStatus}
        fileName={t('media.cover.name')}
        overlayStyle={styles.overlay}
      />
    </View>
  );
}

const useStyles = createStyles(({ avatarSizes, colors, radii, sizes, spacing }) => ({
  field: { gap: spacing.md },
  frame: { overflow: 'hidden', borderRadius: radii.card },
  button: {
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    height: sizes.cover,
    padding: spacing.sm,
  },
  compactButton: { height: sizes.coverThumbnail },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.toast,
  },
  overlay: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    width: avatarSizes.lg,
    height: avatarSizes.lg,
    overflow: 'hidden',
    borderRadius: radii.sm,
  },
}));
