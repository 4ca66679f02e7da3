import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { ListRow } from '../common/ListRow';
import { MemberAvatar } from './MemberAvatar';
import { MemberName } from './MemberName';

interface MemberRowProps extends Omit<
  ComponentProps<typeof ListRow>,
  'title' | 'leading' | 'icon'
> {
  memberId: string;
  /** Highlights the matches in the name. */
  query?: string;
  /** Further tags, after the badges. */
  tags?: ReactNode;
}

export function MemberRow({ memberId, query, tags, ...rowProps }: MemberRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      leading={<MemberAvatar memberId={memberId} />}
      title={
        <MemberName memberId={memberId} query={query}>
          {tags}
        </MemberName>
      }
    />
  );
}
