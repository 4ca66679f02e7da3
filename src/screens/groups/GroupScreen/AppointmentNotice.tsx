import { listRecentlyAppointedIds, type Group } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { useMemberLookup } from '../../../hooks/members/useMemberLookup';
import { useNow } from '../../../hooks/useNow';
import { formatNameList } from '../../../utils/groups/formatNameList';
import { useStyles } from './styles';

export function AppointmentNotice({ group }: { group: Group }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const getMember = useMemberLookup();
  const names = listRecentlyAppointedIds(group, useNow()).map((id) => getMember(id).displayName);
  if (names.length === 0) return null;
  return (
    <Notice
      icon="shield-checkmark-outline"
      message={t('groups.roles.appointed', { names: formatNameList(names), count: names.length })}
      style={styles.notice}
    />
  );
}
