import { SECOND_MS } from '@clubroom/domain';
import { useEffect, useState } from 'react';
import type { ScrollTarget } from './useMessageWindow';

const TEMPORARY_MARK_DURATION_MS = 4 * SECOND_MS;

/** Returns the id of the message that `target` marks, or null once a temporary mark has expired. */
export function useMarkedMessageId(target: ScrollTarget | null): string | null {
  const [expiredTarget, setExpiredTarget] = useState<ScrollTarget | null>(null);
  useEffect(() => {
    if (!target?.isMarkTemporary) return undefined;
    const timer = setTimeout(() => setExpiredTarget(target), TEMPORARY_MARK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [target]);
  return target && target !== expiredTarget ? target.messageId : null;
}
