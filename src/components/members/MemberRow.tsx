import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { ListRow } from '../common/ListRow';
import { MemberAvatar } from './MemberAvatar';
import { MemberName } from './MemberName';

interface MemberRowProps
  extends
    Omit<ComponentProps<typeof ListRow>, 'title' | 'leading' | 'icon'>,
    Pick<ComponentProps<typeof MemberName>, 'memberId' | 'query' | 'lineLength'> {
  /** Further tags, after the badges. */
  tags?: ReactNode;
}

export function MemberRow({
  memberId,
  query,
  lineLength,
  tags,
  ...rowProps
}: MemberRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      leading={<MemberAvatar memberId={memberId} />}
      title={
        <MemberName memberId={memberId} query={query} lineLength={lineLength}>
          {tags}
        </MemberName>
      }
    />
  );
}
