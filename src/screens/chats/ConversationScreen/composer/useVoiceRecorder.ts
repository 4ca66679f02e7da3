import { MAX_VOICE_DURATION_MS, orderAttachments, type DraftAttachment } from '@clubroom/domain';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermissionRequest } from '../../../../hooks/media/usePermissionRequest';
import { useMemberId } from '../../../../hooks/useAccount';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useAppStore';
import { useIsScreenVisible } from '../../../../hooks/useIsScreenVisible';
import { useServices } from '../../../../hooks/useServices';
import { draftChanged, selectDraft } from '../../../../reducers/drafts.reducer';
import { selectSession } from '../../../../reducers/session.reducer';
import { selectVoice, voicePaused } from '../../../../reducers/voice.reducer';
import { createDraftAttachment } from '../../../../services/media/draftAttachments';
import {
  MIN_VOICE_DURATION_MS,
  recordVoice,
  type RecordingProgress,
} from '../../../../services/media/recordVoice';
import { discardUploads } from '../../../../store/discardUploads';
import type { AppThunk } from '../../../../store/storeTypes';
import { showToast } from '../../../../utils/toast';

/** `interrupt` keeps the recording like `keep`, and shows a toast. */
type StopReason = 'keep' | 'interrupt' | 'send' | 'discard';

export interface VoiceRecorder {
  /** Null unless the microphone is recording. */
  progress: RecordingProgress | null;
  startRecording: () => Promise<void>;
  stopRecording: (reason: StopReason) => void;
}

interface RecordingSession {
  controller: AbortController;
  stopReason?: StopReason;
}

function stopSession(session: RecordingSession | null, reason: StopReason): void {
  if (session === null) return;
  session.stopReason ??= reason;
  session.controller.abort();
}

/** A recording can end after its composer has closed, and even after `memberId` has signed out. */
function addToDraft(memberId: string, key: string, recording: DraftAttachment): AppThunk {
  return (dispatch, getState) => {
    if (selectSession(getState()).memberId !== memberId) {
      dispatch(discardUploads([recording]));
      return;
    }
    const attachments = orderAttachments([recording, ...selectDraft(getState(), key).attachments]);
    dispatch(draftChanged({ key, changes: { attachments } }));
  };
}

/** Records a voice message into the draft of `draftKey`. Only `discard` loses a recording. */
export function useVoiceRecorder(draftKey: string, sendDraft: () => Promise<void>): VoiceRecorder {
  const { t } = useTranslation();
  const { audio, generateId } = useServices();
  const dispatch = useAppDispatch();
  const memberId = useMemberId();
  const requestPermission = usePermissionRequest();
  const sessionRef = useRef<RecordingSession | null>(null);
  const [progress, setProgress] = useState<RecordingProgress | null>(null);

  // Not before `progress`: Android's permission prompt also sends the app to the background.
  const isVisible = useIsScreenVisible();
  const isPlaying = useAppSelector((state) => selectVoice(state).activeTrack !== null);
  const isInterrupted = progress !== null && (!isVisible || isPlaying);
  useEffect(() => {
    if (isInterrupted) stopSession(sessionRef.current, 'interrupt');
  }, [isInterrupted]);
  useEffect(() => () => stopSession(sessionRef.current, 'interrupt'), [draftKey]);

  async function runSession(session: RecordingSession): Promise<void> {
    const { signal } = session.controller;
    if (!(await requestPermission('microphone')) || signal.aborted) return;
    dispatch(voicePaused());
    const { file, ...fields } = await recordVoice(audio, signal, setProgress);
    const recording = { ...createDraftAttachment(generateId(), 'voice', file), ...fields };
    const { stopReason = 'interrupt' } = session;
    if (stopReason === 'discard' || fields.durationMs < MIN_VOICE_DURATION_MS) {
      dispatch(discardUploads([recording]));
      if (stopReason !== 'discard') showToast(t('media.voice.tooShort'));
      return;
    }
    dispatch(addToDraft(memberId, draftKey, recording));
    if (stopReason === 'send') await sendDraft();
    else if (fields.durationMs === MAX_VOICE_DURATION_MS) showToast(t('media.voice.limitReached'));
    else if (stopReason === 'interrupt') showToast(t('media.voice.interrupted'));
  }

  async function startRecording(): Promise<void> {
    if (sessionRef.current !== null) return;
    const session: RecordingSession = { controller: new AbortController() };
    sessionRef.current = session;
    await runSession(session).catch((error: unknown) => {
      console.warn('Voice recording failed', error);
      if (session.stopReason !== 'discard') showToast(t('media.voice.recordingFailed'));
    });
    sessionRef.current = null;
    setProgress(null);
  }

  return {
    progress,
    startRecording,
    stopRecording: (reason) => stopSession(sessionRef.current, reason),
  };
}
