import { isNewMember } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../common/Tag';

interface NewMemberTagProps {
  joinedAt: number | null;
  nowMs: number;
}

export function NewMemberTag({ joinedAt, nowMs }: NewMemberTagProps): ReactElement | null {
  const { t } = useTranslation();
  if (joinedAt === null || !isNewMember(joinedAt, nowMs)) return null;
  return <Tag label={t('members.newTag')} tint="pink" />;
}
