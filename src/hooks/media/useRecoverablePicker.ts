import type { AttachmentKind } from '@clubroom/domain';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { PickedFile } from '../../services/media/LocalFile';
import { runPicker, takePendingPickerResult } from '../../store/pickerRequests';
import { showErrorToast } from '../../utils/toast';
import { useAppDispatch } from '../useAppStore';

/**
 * Returns a function that runs a picker and passes its result to `onPicked`. If Android destroys the
 * activity behind the picker, `onPicked` receives the result when the form `formKey` mounts again.
 * `isPicking` is true until every result has arrived: a closed picker may still be copying its files.
 */
export function useRecoverablePicker(
  formKey: string,
  onPicked: (kind: AttachmentKind, files: PickedFile[]) => void,
  onPickingChange: (isPicking: boolean) => void,
): (kind: AttachmentKind, pickFiles: () => Promise<PickedFile[]>) => Promise<void> {
  const dispatch = useAppDispatch();
  const reportRecoveredFiles = useEffectEvent(onPicked);
  useEffect(() => {
    dispatch(takePendingPickerResult(formKey))
      .then((result) => {
        if (result) reportRecoveredFiles(result.kind, result.files);
      })
      .catch(showErrorToast);
  }, [dispatch, formKey]);

  const pendingCountRef = useRef(0);
  return async (kind, pickFiles) => {
    pendingCountRef.current += 1;
    onPickingChange(true);
    try {
      onPicked(kind, await dispatch(runPicker({ formKey, kind }, pickFiles)));
    } finally {
      pendingCountRef.current -= 1;
      onPickingChange(pendingCountRef.current > 0);
    }
  };
}
