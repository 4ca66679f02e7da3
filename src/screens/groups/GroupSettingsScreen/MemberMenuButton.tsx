import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/common/IconButton';
import { Spinner } from '../../../components/common/Spinner';
import { useMemberSummary } from '../../../hooks/members/useMemberSummary';
import { useStyles } from './styles';

interface MemberMenuButtonProps {
  memberId: string;
  isBusy: boolean;
  onPress: () => void;
}

export function MemberMenuButton({
  memberId,
  isBusy,
  onPress,
}: MemberMenuButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { displayName: name } = useMemberSummary(memberId);
  return isBusy ? (
    <Spinner label={t('common.updating')} style={styles.rowSpinner} />
  ) : (
    <IconButton
      icon="ellipsis-horizontal"
      size="md"
      label={t('groups.settings.memberActions.open', { name })}
      onPress={onPress}
    />
  );
}
