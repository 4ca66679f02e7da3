import { DomainError, validateFile, type AttachmentKind } from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import { useEffect, useEffectEvent, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../context/DialogContext';
import {
  selectUpload,
  uploadRemoved,
  uploadRequested,
  type UploadState,
} from '../../reducers/uploads.reducer';
import type { PickedFile } from '../../services/media/LocalFile';
import type { PhotoSource } from '../../services/media/MediaPicker';
import type { UploadRequest } from '../../services/media/prepareMedia';
import type { UploadResult } from '../../services/media/uploadMedia';
import { useAppDispatch, useAppSelector } from '../useAppStore';
import { useServices } from '../useServices';
import { usePermissionRequest } from './usePermissionRequest';
import { useRecoverablePicker } from './useRecoverablePicker';

interface PictureUploadOptions {
  kind: Exclude<UploadRequest['kind'], AttachmentKind>;
  /** Identifies the form, for a picker result that outlives its activity. */
  formKey: string;
  /** True if the form already holds a picture. */
  hasValue: boolean;
  onChange: (result: UploadResult | null) => void;
  /** `isPending` is true while a picture is being picked, is uploading or has failed. */
  onPendingChange: (isPending: boolean) => void;
}

export interface PictureUpload {
  localUri: string | undefined;
  hasPicture: boolean;
  /** Uploading or failed. */
  pendingUpload: Exclude<UploadState, { status: 'complete' }> | undefined;
  /** Choose, take, keep the previous one and remove, for an action sheet. */
  actions: SheetAction[];
  /** Undefined if a retry would fail again. */
  retryUpload: (() => void) | undefined;
}

/** Picks and uploads the single picture of a form. */
export function usePictureUpload({
  kind,
  formKey,
  hasValue,
  onChange,
  onPendingChange,
}: PictureUploadOptions): PictureUpload {
  const { t } = useTranslation();
  const id = useId();
  const dispatch = useAppDispatch();
  const { mediaPicker } = useServices();
  const requestPermission = usePermissionRequest();
  const [localFile, setLocalFile] = useState<PickedFile | null>(null);
  const upload = useAppSelector((state) => selectUpload(state, id));
  const result = upload?.status === 'complete' ? upload.result : null;
  const pendingUpload = upload?.status === 'complete' ? undefined : upload;
  const [isPicking, setIsPicking] = useState(false);
  const isPending = isPicking || pendingUpload !== undefined;

  const reportResult = useEffectEvent(onChange);
  const reportPending = useEffectEvent(onPendingChange);
  useEffect(() => {
    if (result !== null) reportResult(result);
  }, [result]);
  useEffect(() => {
    reportPending(isPending);
  }, [isPending]);
  useEffect(() => () => void dispatch(uploadRemoved({ id })), [dispatch, id]);

  function startUpload(file: PickedFile): void {
    setLocalFile(file);
    dispatch(uploadRequested({ id, kind, file }));
  }

  function cancelUpload(): void {
    setLocalFile(null);
    dispatch(uploadRemoved({ id }));
  }

  function handlePicked(fileKind: AttachmentKind, [file]: PickedFile[]): void {
    if (file === undefined) return;
    const errorCode = validateFile(file, fileKind);
    if (errorCode !== null) throw new DomainError(errorCode);
    startUpload(file);
  }

  const openPicker = useRecoverablePicker(formKey, handlePicked, setIsPicking);

  async function pickPicture(source: PhotoSource): Promise<void> {
    if (source === 'camera' && !(await requestPermission('camera'))) return;
    await openPicker('photo', () =>
      kind === 'avatar' ? mediaPicker.pickProfilePhoto(source) : mediaPicker.pickPhotos(source, 1),
    );
  }

  const hasPicture = hasValue || localFile !== null;
  const isUnsupported = upload?.status === 'failed' && upload.error.code === 'unsupported_photo';
  const actions = compact<SheetAction | false>([
    {
      label: t('media.picture.choose'),
      icon: 'images-outline',
      requiresConnection: true,
      onPress: () => pickPicture('library'),
    },
    {
      label: t('media.sources.takePhoto'),
      icon: 'camera-outline',
      requiresConnection: true,
      onPress: () => pickPicture('camera'),
    },
    pendingUpload !== undefined &&
      hasValue && {
        label: t('media.picture.keepPrevious'),
        icon: 'arrow-undo-outline',
        onPress: cancelUpload,
      },
    hasPicture && {
      label: t('media.picture.remove'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => {
        cancelUpload();
        onChange(null);
      },
    },
  ]);

  return {
    localUri: localFile?.uri,
    hasPicture,
    pendingUpload,
    actions,
    retryUpload: localFile && !isUnsupported ? () => startUpload(localFile) : undefined,
  };
}
