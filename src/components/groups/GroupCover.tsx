import { collections, type Group } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectAccount } from '../../reducers/session.reducer';
import { CoverPicture } from '../media/cover/CoverPicture';

interface GroupCoverProps {
  group: Pick<Group, 'id'> & Partial<Pick<Group, 'cover'>>;
  isFullSize?: boolean;
}

/**
 * Fills its parent. Only a member's device keeps the picture on disk, and clears it with the loss
 * of the group. Other devices are not notified when the group becomes hidden.
 */
export function GroupCover({
  group: { id, cover = null },
  isFullSize,
}: GroupCoverProps): ReactElement {
  const isMember = useAppSelector((state) => selectAccount(state)?.groupIds.includes(id));
  return (
    <CoverPicture
      id={id}
      cover={cover}
      documentPath={collections.groups.getDocumentPath(id)}
      isFullSize={isFullSize}
      cachePolicy={isMember ? 'memory-disk' : 'memory'}
    />
  );
}
