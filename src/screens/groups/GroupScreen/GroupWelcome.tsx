import { DAY_MS, HOUR_MS, type Group } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { LinkedText } from '../../../components/common/LinkedText';
import { useGroupWelcome } from '../../../hooks/groups/useGroupWelcome';
import { useAccount } from '../../../hooks/useAccount';
import { useDismissal } from '../../../hooks/useDismissal';
import { useNow } from '../../../hooks/useNow';
import { createStyles } from '../../../theme';
import { showErrorToast } from '../../../utils/toast';

const WELCOME_DURATION_MS = 30 * DAY_MS;

interface GroupWelcomeProps {
  group: Group;
  style?: StyleProp<ViewStyle>;
}

/** For members only. Renders nothing if `group` has no welcome text. */
export function GroupWelcome({
  group: { id: groupId, name },
  style,
  onClose,
}: GroupWelcomeProps & { onClose?: () => unknown }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const welcome = useGroupWelcome(groupId).value;
  if (!welcome?.text) return null;
  return (
    <Card style={[styles.card, style]}>
      <AppText role="heading" aria-level={2} variant="headline" style={styles.title}>
        {t('groups.admission.welcome.title', { name })}
      </AppText>
      <LinkedText text={welcome.text} />
      {onClose && (
        <IconButton
          icon="close"
          size="md"
          label={t('groups.admission.welcome.close')}
          onPress={onClose}
          style={styles.closeButton}
        />
      )}
    </Card>
  );
}

/** Shows the welcome for `WELCOME_DURATION_MS` after the member joined, or until they close it. */
export function NewMemberWelcome(props: GroupWelcomeProps): ReactElement | null {
  const { id } = props.group;
  const nowMs = useNow(HOUR_MS);
  const { dismissedAt = Infinity, storeDismissal } = useDismissal(`welcome_${id}`);
  const joinedAt = useAccount().groupJoinTimes[id] ?? 0;
  if (joinedAt <= Math.max(dismissedAt, nowMs - WELCOME_DURATION_MS)) return null;
  // The device's clock may be behind `joinedAt`.
  const closeWelcome = () => storeDismissal(Math.max(Date.now(), joinedAt)).catch(showErrorToast);
  return <GroupWelcome {...props} onClose={closeWelcome} />;
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.sm },
  title: { marginRight: spacing.xxl },
  closeButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
