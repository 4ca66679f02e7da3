import {
  getWriteRestriction,
  type Group,
  type GroupWriteKind,
  type WriteRestriction,
} from '@clubroom/domain';
import { useEffect, useState } from 'react';
import { useAccount } from '../useAccount';

/** Returns why the member cannot write `kind` in `group`, and renders again when a pause ends. */
export function useWriteRestriction(
  group: Group | null | undefined,
  kind: GroupWriteKind,
): WriteRestriction | null {
  const account = useAccount();
  const [nowMs, setNowMs] = useState(Date.now);
  const restriction = group ? getWriteRestriction(account, group, kind, nowMs) : null;
  const endsAt = restriction?.type === 'paused' ? restriction.endsAt : null;
  useEffect(() => {
    if (endsAt === null) return;
    const timer = setTimeout(() => setNowMs(endsAt), endsAt - Date.now());
    return () => clearTimeout(timer);
  }, [endsAt]);
  return restriction;
}
