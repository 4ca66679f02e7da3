import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberSummary } from '../../hooks/members/useMemberSummary';
import { createStyles } from '../../theme';
import { IconButton } from '../common/IconButton';
import { Spinner } from '../common/Spinner';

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
    <Spinner label={t('common.updating')} style={styles.spinner} />
  ) : (
    <IconButton
      icon="ellipsis-horizontal"
      size="md"
      label={t('groups.settings.memberActions.open', { name })}
      onPress={onPress}
    />
  );
}

const useStyles = createStyles(({ sizes }) => ({ spinner: { width: sizes.touchTarget } }));
