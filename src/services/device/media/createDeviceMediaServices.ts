import type { Functions } from 'firebase/functions';
import { createMediaStore } from '../../media/createMediaStore';
import type { MediaServices } from '../../media/MediaServices';
import { DeviceCameraPreview } from './DeviceCameraPreview';
import { deviceFileService } from './deviceFileService';
import { deviceMediaProcessor } from './deviceMediaProcessor';
import { DevicePdfView } from './DevicePdfView';
import { devicePermissionService } from './devicePermissionService';
import { deviceUploadTransport } from './deviceUploadTransport';
import { expoMediaPicker } from './expoMediaPicker';

export function createDeviceMediaServices(functions: Functions): MediaServices {
  return {
    mediaStore: createMediaStore(functions, deviceUploadTransport),
    mediaPicker: expoMediaPicker,
    mediaProcessor: deviceMediaProcessor,
    files: deviceFileService,
    permissions: devicePermissionService,
    CameraPreview: DeviceCameraPreview,
    PdfView: DevicePdfView,
  };
}
