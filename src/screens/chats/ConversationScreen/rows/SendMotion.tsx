import { useState, type ReactNode } from 'react';
import { Entrance } from '../../../../components/common/Entrance';
import type { MessageRowData } from './ConversationRow';

/** Lets a queued message rise into the list. Every other row mounts without an animated view. */
export function SendMotion({
  row,
  children,
}: {
  row: MessageRowData;
  children: ReactNode;
}): ReactNode {
  // Outlasts the delivery, which would otherwise remount the row.
  const [queuedId, setQueuedId] = useState<string | null>(null);
  const { id } = row.message;
  if (row.status === 'pending' && queuedId !== id) setQueuedId(id);
  if (queuedId !== id) return children;
  return (
    <Entrance key={id} effect="rise">
      {children}
    </Entrance>
  );
}
