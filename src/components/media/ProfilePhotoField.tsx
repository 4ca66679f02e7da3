import { compact } from 'es-toolkit/array/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SheetAction } from '../../context/DialogContext';
import {
  useProfilePhotoUpload,
  type ProfilePhotoCallbacks,
} from '../../hooks/media/useProfilePhotoUpload';
import { useDialogs } from '../../hooks/useDialogs';
import { createStyles } from '../../theme';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { InlineError } from '../common/InlineError';
import { MediaImage } from './MediaImage';
import { UploadOverlay } from './UploadOverlay';

interface ProfilePhotoFieldProps extends ProfilePhotoCallbacks {
  memberId: string;
  displayName: string;
  value: string | null;
}

export function ProfilePhotoField({
  memberId,
  displayName,
  value,
  ...callbacks
}: ProfilePhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { showActionSheet } = useDialogs();
  const { localUri, upload, pickPhoto, retryUpload, cancelUpload, removePhoto } =
    useProfilePhotoUpload(callbacks);
  const isPending = upload !== undefined && upload.status !== 'complete';
  // A retry would fail again.
  const isUnsupported = upload?.status === 'failed' && upload.error.code === 'unsupported_photo';
  const hasPhoto = value !== null || localUri !== undefined;
  const label = t(hasPhoto ? 'media.profilePhoto.change' : 'media.profilePhoto.add');

  const actions = compact<SheetAction | false>([
    {
      label: t('media.profilePhoto.choose'),
      icon: 'images-outline',
      requiresConnection: true,
      onPress: () => pickPhoto('library'),
    },
    {
      label: t('media.sources.takePhoto'),
      icon: 'camera-outline',
      requiresConnection: true,
      onPress: () => pickPhoto('camera'),
    },
    isPending &&
      value !== null && {
        label: t('media.profilePhoto.keepPrevious'),
        icon: 'arrow-undo-outline',
        onPress: cancelUpload,
      },
    hasPhoto && {
      label: t('media.profilePhoto.remove'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: removePhoto,
    },
  ]);

  return (
    <View style={styles.field}>
      <AppPressable
        aria-label={label}
        onPress={() => showActionSheet({ title: t('media.profilePhoto.title'), actions })}
        style={styles.button}
      >
        <Avatar id={memberId} name={displayName} size="xl">
          {hasPhoto && (
            <MediaImage url={value} localUri={localUri} style={StyleSheet.absoluteFill} />
          )}
        </Avatar>
        <View style={styles.caption}>
          <Icon name="camera-outline" size="md" color="primaryText" />
          <AppText variant="small" weight="semibold" color="primaryText">
            {label}
          </AppText>
        </View>
      </AppPressable>
      {isPending && !isUnsupported && (
        <View style={styles.overlay}>
          <UploadOverlay
            upload={upload}
            fileName={t('media.profilePhoto.name')}
            onRetry={retryUpload}
          />
        </View>
      )}
      {upload?.status === 'failed' && (
        <InlineError error={upload.error} onRetry={isUnsupported ? undefined : retryUpload} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ avatarSizes, radii, spacing }) => ({
  field: { gap: spacing.md },
  button: { alignSelf: 'center', alignItems: 'center', gap: spacing.sm },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  overlay: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: avatarSizes.xl,
    height: avatarSizes.xl,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
}));
