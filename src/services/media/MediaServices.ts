import type { ComponentType, Ref } from 'react';
import type { AudioService } from './AudioService';
import type { FileService } from './FileService';
import type { PickedFile } from './LocalFile';
import type { MediaPicker } from './MediaPicker';
import type { MediaProcessor } from './MediaProcessor';
import type { MediaStore } from './MediaStore';
import type { PdfEvent, PdfOptions } from './pdfPage';
import type { PermissionService } from './PermissionService';

export interface CameraHandle {
  /** Resolves when `stopRecording` is called or the duration or size limit is reached. */
  recordVideo: () => Promise<PickedFile>;
  stopRecording: () => void;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  facing: 'front' | 'back';
  onReady: () => void;
  onError: (error: unknown) => void;
}

export interface PdfViewProps extends PdfOptions {
  label: string;
  onEvent: (event: PdfEvent) => void;
}

export interface MediaServices {
  mediaStore: MediaStore;
  mediaPicker: MediaPicker;
  mediaProcessor: MediaProcessor;
  audio: AudioService;
  files: FileService;
  permissions: PermissionService;
  /** Fills its parent. */
  CameraPreview: ComponentType<CameraPreviewProps>;
  /** Fills its parent. */
  PdfView: ComponentType<PdfViewProps>;
}
