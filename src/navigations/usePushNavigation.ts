import { getDirectMemberIds } from '@clubroom/domain';
import { useEffect } from 'react';
import { useMemberId } from '../hooks/useAccount';
import { useServices } from '../hooks/useServices';
import { getTargetRoute } from '../utils/getTargetRoute';
import { openRoute } from './openRoute';

/** Opens the target of each tapped push, including the one that launched the app. */
export function usePushNavigation(): void {
  const { push } = useServices();
  const memberId = useMemberId();

  useEffect(
    () =>
      push.onOpen((target) => {
        const isForPreviousMember = getDirectMemberIds(target.id)?.includes(memberId) === false;
        const [tab, name, params] = getTargetRoute(target);
        if (!isForPreviousMember) openRoute(tab, name, params);
      }),
    [push, memberId],
  );
}
