import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { Functions } from 'firebase/functions';
import type { AppConfig, AppServices, FirebaseClients } from '../AppServices';
import { createMediaStore } from '../media/createMediaStore';
import type { MediaServices } from '../media/MediaServices';
import { createCalendarService } from './createCalendarService';
import { createConnectivityService } from './createConnectivityService';
import { createHapticsService } from './createHapticsService';
import { createPasskeyService } from './createPasskeyService';
import { createPushService } from './createPushService';
import { createReleaseServices } from './createReleaseServices';
import { createShareService } from './createShareService';
import { deviceAudioService } from './media/deviceAudioService';
import { DeviceCameraPreview } from './media/DeviceCameraPreview';
import { deviceFileService } from './media/deviceFileService';
import { deviceMediaProcessor } from './media/deviceMediaProcessor';
import { DevicePdfView } from './media/DevicePdfView';
import { devicePermissionService } from './media/devicePermissionService';
import { deviceUploadTransport } from './media/deviceUploadTransport';
import { expoMediaPicker } from './media/expoMediaPicker';

function createDeviceMediaServices(functions: Functions): MediaServices {
  return {
    mediaStore: createMediaStore(functions, deviceUploadTransport),
    mediaPicker: expoMediaPicker,
    mediaProcessor: deviceMediaProcessor,
    audio: deviceAudioService,
    files: deviceFileService,
    permissions: devicePermissionService,
    CameraPreview: DeviceCameraPreview,
    PdfView: DevicePdfView,
  };
}

/** Creates the services of a phone. */
export function createDeviceServices(config: AppConfig, firebase: FirebaseClients): AppServices {
  return {
    ...createDeviceMediaServices(firebase.functions),
    ...createReleaseServices(config),
    config,
    firebase,
    storage: AsyncStorage,
    generateId: randomUUID,
    connectivity: createConnectivityService(),
    calendar: createCalendarService(),
    share: createShareService(),
    haptics: createHapticsService(),
    passkeys: createPasskeyService(),
    push: createPushService(),
  };
}
