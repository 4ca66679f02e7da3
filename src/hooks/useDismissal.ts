import { dismissalsApi } from '../api/dismissals.api';
import { useMemberId } from './useAccount';
import { useAppDispatch } from './useAppStore';

interface Dismissal {
  /** Epoch ms, 0 without a dismissal, and undefined while it loads. */
  dismissedAt: number | undefined;
  storeDismissal: (dismissedAt: number) => Promise<void>;
}

/** When the member dismissed the prompt `id` on this device. */
export function useDismissal(id: string): Dismissal {
  const dispatch = useAppDispatch();
  const key = { memberId: useMemberId(), id };
  const { currentData } = dismissalsApi.useGetDismissalQuery(key);
  const [setDismissal] = dismissalsApi.useSetDismissalMutation();
  return {
    dismissedAt: currentData,
    storeDismissal: async (dismissedAt) => {
      await setDismissal({ ...key, dismissedAt }).unwrap();
      await dispatch(dismissalsApi.util.upsertQueryData('getDismissal', key, dismissedAt));
    },
  };
}
