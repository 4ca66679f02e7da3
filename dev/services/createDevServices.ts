import { randomUUID } from 'expo-crypto';
import { browserLocalPersistence } from 'firebase/auth';
import type { Functions } from 'firebase/functions';
import { Platform } from 'react-native';
import appManifest from '../../app.json';
import type { AppConfig, AppServices } from '../../src/services/AppServices';
import { createDeviceServices } from '../../src/services/device/createDeviceServices';
import { createReleaseServices } from '../../src/services/device/createReleaseServices';
import { expoMediaPicker } from '../../src/services/device/media/expoMediaPicker';
import { createSecurePersistence } from '../../src/services/firebase/createSecurePersistence';
import type { MediaServices } from '../../src/services/media/MediaServices';
import { endpoints } from '../endpoints/appEndpoints';
import { FakePush } from '../FakePush';
import { browserAudioService } from '../media/browser/browserAudioService';
import { BrowserCameraPreview } from '../media/browser/BrowserCameraPreview';
import { browserFileService } from '../media/browser/browserFileService';
import { browserMediaProcessor } from '../media/browser/browserMediaProcessor';
import { BrowserPdfView } from '../media/browser/BrowserPdfView';
import { fakePermissionService } from '../media/browser/fakePermissionService';
import { withStoredFiles } from '../media/browser/pickedFiles';
import { createFakeMediaStore } from '../media/FakeMediaStore';
import { ORGANIZATION } from '../organization';
import { getFrameStorage } from '../preview/getFrameStorage';
import { browserConnectivity } from './browserConnectivity';
import { browserPasskeys } from './browserPasskeys';
import { clipboardShare } from './clipboardShare';
import { createEmulatorClients } from './createEmulatorClients';
import { FakeCalendar } from './FakeCalendar';

const config: AppConfig = { ...ORGANIZATION, linkBaseUrl: endpoints.devServerUrl };

function createBrowserMediaServices(functions: Functions): MediaServices {
  return {
    mediaStore: createFakeMediaStore(functions),
    mediaPicker: {
      ...expoMediaPicker,
      pickPhotos: withStoredFiles(expoMediaPicker.pickPhotos),
      pickVideo: withStoredFiles(expoMediaPicker.pickVideo),
    },
    mediaProcessor: browserMediaProcessor,
    audio: browserAudioService,
    files: browserFileService,
    permissions: fakePermissionService,
    CameraPreview: BrowserCameraPreview,
    PdfView: BrowserPdfView,
  };
}

function createPlatformServices(): Omit<AppServices, 'push'> {
  if (Platform.OS !== 'web')
    return createDeviceServices(config, createEmulatorClients(createSecurePersistence()));
  const firebase = createEmulatorClients(browserLocalPersistence, window.name);
  return {
    ...createBrowserMediaServices(firebase.functions),
    ...createReleaseServices(config),
    // On the web, Metro's cache keeps the version that it first inlined into expo-constants.
    appVersion: appManifest.expo.version,
    config,
    firebase,
    storage: getFrameStorage(window.name),
    generateId: randomUUID,
    connectivity: browserConnectivity,
    calendar: new FakeCalendar(localStorage, randomUUID),
    share: clipboardShare,
    haptics: { play: () => undefined },
    passkeys: browserPasskeys,
  };
}

/** Returns the emulators and fakes, with a phone's own services or the browser's stand-ins. */
export function createDevServices(): AppServices & { push: FakePush } {
  const services = createPlatformServices();
  return {
    ...services,
    push: new FakePush(endpoints.devServerUrl, services.permissions, services.storage),
  };
}
