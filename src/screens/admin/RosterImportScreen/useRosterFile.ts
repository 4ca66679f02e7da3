import {
  decodeRosterFile,
  DomainError,
  MAX_ROSTER_FILE_SIZE_BYTES,
  type DateOrder,
  type RosterFile,
  type RosterPreview,
} from '@clubroom/domain';
import { useState } from 'react';
import { rosterApi } from '../../../api/roster.api';
import { useServices } from '../../../hooks/useServices';

/** Android's providers label a .csv file with any of these. */
const CSV_MIME_TYPES = ['text/*', 'application/csv', 'application/vnd.ms-excel'];

export interface RosterFileState {
  /** Null until a file is chosen. */
  fileName: string | null;
  file: RosterFile | undefined;
  preview: RosterPreview | undefined;
  error: unknown;
  pickFile: () => Promise<void>;
  loadPreview: (dateOrder: DateOrder | null) => void;
}

export function useRosterFile(): RosterFileState {
  const { files } = useServices();
  const [fileName, setFileName] = useState<string | null>(null);
  const [readError, setReadError] = useState<unknown>();
  const [previewRosterImport, { data, error, originalArgs: file, reset }] =
    rosterApi.usePreviewRosterImportMutation();

  async function readPickedFile(): Promise<void> {
    const [pickedFile] = await files.pickFiles({ mimeTypes: CSV_MIME_TYPES });
    if (!pickedFile) return;
    reset();
    setReadError(undefined);
    setFileName(pickedFile.fileName);
    if (pickedFile.sizeBytes > MAX_ROSTER_FILE_SIZE_BYTES) {
      throw new DomainError('roster_file_too_large', `sizeBytes is ${pickedFile.sizeBytes}`);
    }
    const text = decodeRosterFile(await files.readBytes(pickedFile.uri));
    await previewRosterImport({ text, dateOrder: null });
  }

  return {
    fileName,
    file,
    preview: data,
    error: readError ?? error,
    pickFile: () => readPickedFile().catch(setReadError),
    loadPreview: (dateOrder) => {
      if (file) void previewRosterImport({ ...file, dateOrder });
    },
  };
}
