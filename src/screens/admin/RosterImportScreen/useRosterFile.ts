import {
  decodeRosterFile,
  DomainError,
  MAX_ROSTER_FILE_SIZE_BYTES,
  type RosterDescription,
  type RosterError,
  type RosterSheet,
} from '@clubroom/domain';
import { useState } from 'react';
import { rosterApi } from '../../../api/roster.api';
import { useServices } from '../../../hooks/useServices';

const MIME_TYPES = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  // Android's providers label a .csv file with any of these.
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
];

export interface RosterSource extends RosterDescription {
  text: string;
}

interface LoadState {
  fileName?: string;
  /** Defined for a workbook with several sheets. */
  sheets?: RosterSheet[];
  source?: RosterSource;
  fileError?: RosterError;
  error?: unknown;
  isLoading?: boolean;
}

export interface RosterFileState extends LoadState {
  pickFile: () => Promise<void>;
  selectSheet: (sheet: RosterSheet) => Promise<void>;
  clearSource: () => void;
}

/** Loads a CSV file or one sheet of a workbook, with the description of its columns. */
export function useRosterFile(): RosterFileState {
  const { files } = useServices();
  const [state, setState] = useState<LoadState>({});
  const [readRosterWorkbook] = rosterApi.useReadRosterWorkbookMutation();
  const [describeRosterFile] = rosterApi.useDescribeRosterFileMutation();

  function setStatus(status: LoadState): void {
    setState(({ fileName, sheets }) => ({ fileName, sheets, ...status }));
  }

  async function loadSource(text: string | null): Promise<void> {
    if (text === null) throw new DomainError('roster_workbook_too_large', 'text is null');
    setStatus({ isLoading: true });
    const result = await describeRosterFile({ text }).unwrap();
    setStatus('code' in result ? { fileError: result } : { source: { ...result, text } });
  }

  async function loadPickedFile(): Promise<void> {
    const [pickedFile] = await files.pickFiles({ mimeTypes: MIME_TYPES });
    if (!pickedFile) return;
    setState({ fileName: pickedFile.fileName, isLoading: true });
    if (pickedFile.sizeBytes > MAX_ROSTER_FILE_SIZE_BYTES) {
      throw new DomainError('roster_file_too_large', `sizeBytes is ${pickedFile.sizeBytes}`);
    }
    const content = decodeRosterFile(await files.readBytes(pickedFile.uri));
    if ('text' in content) return loadSource(content.text);
    const sheets = await readRosterWorkbook(content).unwrap();
    if (sheets.length > 1) setStatus({ sheets });
    else await loadSource(sheets[0] ? sheets[0].text : '');
  }

  const setError = (error: unknown): void => setStatus({ error });
  return {
    ...state,
    pickFile: () => loadPickedFile().catch(setError),
    selectSheet: ({ text }) => loadSource(text).catch(setError),
    clearSource: () => setStatus({}),
  };
}
