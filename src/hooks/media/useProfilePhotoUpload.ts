import { DomainError, validateFile } from '@clubroom/domain';
import { useEffect, useEffectEvent, useId, useState } from 'react';
import {
  selectUpload,
  uploadRemoved,
  uploadRequested,
  type UploadState,
} from '../../reducers/uploads.reducer';
import type { PickedFile } from '../../services/media/LocalFile';
import type { PhotoSource } from '../../services/media/MediaPicker';
import { useAppDispatch, useAppSelector } from '../useAppStore';
import { useServices } from '../useServices';
import { usePermissionRequest } from './usePermissionRequest';
import { useRecoverablePicker } from './useRecoverablePicker';

export interface ProfilePhotoCallbacks {
  onChange: (url: string | null) => void;
  /** `isPending` is true while the chosen photo is uploading or has failed. */
  onPendingChange: (isPending: boolean) => void;
}

interface ProfilePhotoUpload {
  localUri: string | undefined;
  upload: UploadState | undefined;
  pickPhoto: (source: PhotoSource) => Promise<void>;
  retryUpload: () => void;
  /** Drops the pending photo and keeps the previous one. */
  cancelUpload: () => void;
  removePhoto: () => void;
}

export function useProfilePhotoUpload({
  onChange,
  onPendingChange,
}: ProfilePhotoCallbacks): ProfilePhotoUpload {
  const id = useId();
  const dispatch = useAppDispatch();
  const { mediaPicker } = useServices();
  const requestPermission = usePermissionRequest();
  const [localFile, setLocalFile] = useState<PickedFile | null>(null);
  const upload = useAppSelector((state) => selectUpload(state, id));
  const uploadedUrl = upload?.status === 'complete' ? upload.result.url : null;
  const isPending = upload !== undefined && uploadedUrl === null;

  const reportUrl = useEffectEvent(onChange);
  const reportPending = useEffectEvent(onPendingChange);
  useEffect(() => {
    if (uploadedUrl !== null) reportUrl(uploadedUrl);
    reportPending(isPending);
  }, [uploadedUrl, isPending]);
  useEffect(() => () => void dispatch(uploadRemoved({ id })), [dispatch, id]);

  function startUpload(file: PickedFile): void {
    setLocalFile(file);
    dispatch(uploadRequested({ id, kind: 'avatar', file }));
  }

  function cancelUpload(): void {
    setLocalFile(null);
    dispatch(uploadRemoved({ id }));
  }

  const openPicker = useRecoverablePicker('profilePhoto', (kind, [file]) => {
    if (file === undefined) return;
    const errorCode = validateFile(file, kind);
    if (errorCode !== null) throw new DomainError(errorCode);
    startUpload(file);
  });

  return {
    localUri: localFile?.uri,
    upload,
    cancelUpload,
    async pickPhoto(source) {
      if (source === 'camera' && !(await requestPermission('camera'))) return;
      await openPicker('photo', () => mediaPicker.pickProfilePhoto(source));
    },
    retryUpload() {
      if (localFile !== null) startUpload(localFile);
    },
    removePhoto() {
      cancelUpload();
      onChange(null);
    },
  };
}
