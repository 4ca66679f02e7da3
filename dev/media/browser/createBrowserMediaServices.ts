import type { Functions } from 'firebase/functions';
import { expoMediaPicker } from '../../../src/services/device/media/expoMediaPicker';
import type { MediaServices } from '../../../src/services/media/MediaServices';
import { createFakeMediaStore } from '../FakeMediaStore';
import { BrowserCameraPreview } from './BrowserCameraPreview';
import { browserFileService } from './browserFileService';
import { browserMediaProcessor } from './browserMediaProcessor';
import { BrowserPdfView } from './BrowserPdfView';
import { fakePermissionService } from './fakePermissionService';

export function createBrowserMediaServices(functions: Functions): MediaServices {
  return {
    mediaStore: createFakeMediaStore(functions),
    mediaPicker: expoMediaPicker,
    mediaProcessor: browserMediaProcessor,
    files: browserFileService,
    permissions: fakePermissionService,
    CameraPreview: BrowserCameraPreview,
    PdfView: BrowserPdfView,
  };
}
