import { canSeeEvent, collections, type OrganizationEvent } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { CoverPicture } from '../media/cover/CoverPicture';

interface EventCoverProps {
  event: OrganizationEvent;
  isFullSize?: boolean;
}

/** Fills its parent. Like a `GroupCover`, it is kept on disk only by the members of its group. */
export function EventCover({ event, isFullSize }: EventCoverProps): ReactElement {
  return (
    <CoverPicture
      id={event.id}
      cover={event.cover}
      documentPath={collections.events.getDocumentPath(event.id)}
      isFullSize={isFullSize}
      cachePolicy={canSeeEvent(useAccount(), event, null) ? 'memory-disk' : 'memory'}
    />
  );
}
