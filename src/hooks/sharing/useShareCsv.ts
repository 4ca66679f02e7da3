import { showErrorToast } from '../../utils/toast';
import { useServices } from '../useServices';

type ShareCsv = (fileName: string, request: Promise<{ text: string }>) => Promise<void>;

/** Returns a function that shares the result of `request` as a file, or shows its error as a toast. */
export function useShareCsv(): ShareCsv {
  const { files } = useServices();
  return (fileName, request) =>
    request
      .then(({ text }) => files.shareTextFile({ fileName, mime: 'text/csv', text }))
      .catch(showErrorToast);
}
