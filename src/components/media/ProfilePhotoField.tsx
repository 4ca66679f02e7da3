import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePictureUpload } from '../../hooks/media/usePictureUpload';
import { useDialogs } from '../../hooks/useDialogs';
import { createStyles } from '../../theme';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { MediaImage } from './MediaImage';
import { PictureUploadStatus } from './PictureUploadStatus';

interface ProfilePhotoFieldProps {
  memberId: string;
  displayName: string;
  value: string | null;
  onChange: (url: string | null) => void;
  /** `isPending` is true while a photo is being picked, is uploading or has failed. */
  onPendingChange: (isPending: boolean) => void;
}

export function ProfilePhotoField({
  memberId,
  displayName,
  value,
  onChange,
  onPendingChange,
}: ProfilePhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { showActionSheet } = useDialogs();
  const { localUri, hasPicture, actions, ...uploadStatus } = usePictureUpload({
    kind: 'avatar',
    formKey: 'profilePhoto',
    hasValue: value !== null,
    onChange: (result) => onChange(result?.url ?? null),
    onPendingChange,
  });
  const label = t(hasPicture ? 'media.profilePhoto.change' : 'media.profilePhoto.add');

  return (
    <View style={styles.field}>
      <AppPressable
        aria-label={label}
        onPress={() => showActionSheet({ title: t('media.profilePhoto.title'), actions })}
        style={styles.button}
      >
        <Avatar id={memberId} name={displayName} size="xl">
          {hasPicture && (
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
      <PictureUploadStatus
        {...uploadStatus}
        fileName={t('media.profilePhoto.name')}
        overlayStyle={styles.overlay}
      />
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
