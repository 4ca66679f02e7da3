import {
  ATTACHMENT_LIMITS,
  getRemainingAttachmentCount,
  type AttachmentKind,
} from '@clubroom/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { SheetAction } from '../../context/DialogContext';
import { voicePaused } from '../../reducers/voice.reducer';
import type { PickedFile } from '../../services/media/LocalFile';
import type { PermissionKind } from '../../services/media/PermissionService';
import type { IconName } from '../../types/icon';
import { showErrorToast } from '../../utils/toast';
import { useAppDispatch } from '../useAppStore';
import { useServices } from '../useServices';
import type { AttachmentUploads } from './useAttachmentUploads';
import { usePermissionRequest } from './usePermissionRequest';
import { useRecoverablePicker } from './useRecoverablePicker';

interface AttachmentSource {
  name: 'choosePhotos' | 'takePhoto' | 'chooseVideo' | 'recordVideo' | 'chooseFiles';
  icon: IconName;
  kind: AttachmentKind;
  permissions: PermissionKind[];
  pickFiles: (maxCount: number) => Promise<PickedFile[]>;
}

interface Recorder {
  /** Receives null if the member closes the recorder without a video. */
  onClose: (video: PickedFile | null) => void;
}

export interface AttachmentSources {
  actions: (SheetAction & Pick<AttachmentSource, 'name' | 'icon'>)[];
  /** The props of the `VideoRecorder` while it is open, else null. */
  recorder: Recorder | null;
}

/** Returns one action for each source of the attachment kinds that `uploads` accepts. */
export function useAttachmentSources(uploads: AttachmentUploads): AttachmentSources {
  const { t } = useTranslation();
  const { files, mediaPicker } = useServices();
  const dispatch = useAppDispatch();
  const requestPermission = usePermissionRequest();
  const openPicker = useRecoverablePicker(uploads.draftKey, uploads.addFiles, uploads.setIsPicking);
  const [recorder, setRecorder] = useState<Recorder | null>(null);

  async function recordVideo(): Promise<PickedFile[]> {
    Keyboard.dismiss();
    // On iOS the end of a playback deactivates the audio session, which the camera shares.
    dispatch(voicePaused());
    const video = await new Promise<PickedFile | null>((onClose) => setRecorder({ onClose }));
    setRecorder(null);
    return video ? [video] : [];
  }

  const sources: AttachmentSource[] = [
    {
      name: 'choosePhotos',
      icon: 'images-outline',
      kind: 'photo',
      permissions: [],
      pickFiles: (maxCount) => mediaPicker.pickPhotos('library', maxCount),
    },
    {
      name: 'takePhoto',
      icon: 'camera-outline',
      kind: 'photo',
      permissions: ['camera'],
      pickFiles: () => mediaPicker.pickPhotos('camera', 1),
    },
    {
      name: 'chooseVideo',
      icon: 'film-outline',
      kind: 'video',
      permissions: [],
      pickFiles: mediaPicker.pickVideo,
    },
    {
      name: 'recordVideo',
      icon: 'videocam-outline',
      kind: 'video',
      permissions: ['camera', 'microphone'],
      pickFiles: recordVideo,
    },
    {
      name: 'chooseFiles',
      icon: 'document-attach-outline',
      kind: 'file',
      permissions: [],
      pickFiles: () => files.pickFiles({ isMultiple: true }),
    },
  ];

  async function attachFromSource({
    kind,
    permissions,
    pickFiles,
  }: AttachmentSource): Promise<void> {
    const remainingCount = getRemainingAttachmentCount(
      uploads.ownerType,
      uploads.attachments,
      kind,
    );
    if (remainingCount === 0) {
      uploads.showLimit(kind);
      return;
    }
    for (const permission of permissions) {
      if (!(await requestPermission(permission))) return;
    }
    await openPicker(kind, () => pickFiles(remainingCount));
  }

  return {
    recorder,
    actions: sources
      .filter(({ kind }) => ATTACHMENT_LIMITS[uploads.ownerType][kind] > 0)
      .map((source) => ({
        name: source.name,
        label: t(`media.sources.${source.name}`),
        description: source.kind === 'file' ? t('media.fileHint') : undefined,
        icon: source.icon,
        requiresConnection: uploads.ownerType !== 'message',
        onPress: () => attachFromSource(source).catch(showErrorToast),
      })),
  };
}
