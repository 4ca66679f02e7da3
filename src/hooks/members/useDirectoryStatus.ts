import type { DirectoryEntries } from '@clubroom/domain';
import { selectDirectory } from '../../store/members/directorySelectors';
import { retryLiveQuery } from '../../store/liveQueries';
import { useAppDispatch, useAppSelector } from '../useAppStore';
import { useIsOnline } from '../useIsOnline';
import type { Subscription } from '../useSubscription';

/** Returns the loading state of the directory, for `AsyncContent`. */
export function useDirectoryStatus(): Subscription<DirectoryEntries[]> {
  const dispatch = useAppDispatch();
  const directory = useAppSelector(selectDirectory);
  const error = useIsOnline() ? directory.error : null;
  return {
    ...directory,
    error,
    isLoading: directory.value === undefined && error === null,
    retry: () => dispatch(retryLiveQuery(directory.queryId)),
  };
}
