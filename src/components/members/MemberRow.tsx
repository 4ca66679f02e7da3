import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { ListRow } from '../common/ListRow';
import { SelectionMark } from '../common/SelectionMark';
import { MemberAvatar } from './MemberAvatar';
import { MemberName } from './MemberName';

interface MemberRowProps
  extends
    Omit<ComponentProps<typeof ListRow>, 'title' | 'leading' | 'icon'>,
    Pick<ComponentProps<typeof MemberName>, 'memberId' | 'query' | 'lineLength'> {
  /** Further tags, after the badges. */
  tags?: ReactNode;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
}

export function MemberRow({
  memberId,
  query,
  lineLength,
  tags,
  isChecked,
  ...rowProps
}: MemberRowProps): ReactElement {
  return (
    <ListRow
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      trailing={isChecked !== undefined && <SelectionMark shape="circle" isChecked={isChecked} />}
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
