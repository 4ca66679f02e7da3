import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppPressable } from '../../../../components/common/AppPressable';
import { AppText } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import { useStyles } from './styles';

export function CollapsedMessage({ onExpand }: { onExpand: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <AppPressable onPress={onExpand} style={styles.collapsedRow}>
      <Icon name="eye-off-outline" size="sm" color="textSecondary" />
      <AppText variant="small" color="textSecondary" style={styles.collapsedText}>
        {t('messages.row.blocked')}
      </AppText>
      <AppText variant="small" weight="semibold" color="primaryText">
        {t('messages.row.expand')}
      </AppText>
    </AppPressable>
  );
}
