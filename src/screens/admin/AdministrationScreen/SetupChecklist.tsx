import type { InvitationSummary } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '../../../components/common/AppPressable';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useBrand } from '../../../hooks/useBrand';
import { useDismissal } from '../../../hooks/useDismissal';
import { createStyles } from '../../../theme';
import { showErrorToast, showToast } from '../../../utils/toast';
import { useSetupSteps } from './useSetupSteps';

export function SetupChecklist({ summary }: { summary?: InvitationSummary }): ReactElement | null {
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.invitations.checklist' });
  const styles = useStyles();
  const navigation = useAppNavigation();
  const organizationName = useBrand().name;
  const steps = useSetupSteps(summary);
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  const visibleSteps = steps.some(({ isDone }) => isDone === false) ? steps : [];
  const { dismissedAt, storeDismissal } = useDismissal('setupChecklist');
  if (dismissedAt !== 0) return null;

  async function hideChecklist(): Promise<void> {
    await storeDismissal(Date.now());
    showToast(t('hidden'), { onUndo: () => void storeDismissal(0).catch(showErrorToast) });
  }

  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" aria-level={2} weight="bold" style={styles.title}>
            {t(doneCount === steps.length ? 'completedTitle' : 'title', { organizationName })}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {t('progress', { doneCount, stepCount: steps.length })}
          </AppText>
        </View>
        <IconButton
          icon="close"
          label={t('hide')}
          onPress={() => void hideChecklist().catch(showErrorToast)}
        />
      </View>
      {visibleSteps.map(({ name, routeName, isDone }) =>
        isDone ? (
          <View key={name} accessible style={styles.row}>
            <Icon name="checkmark-circle" color="primaryText" label={t('done')} />
            <AppText color="textSecondary" style={styles.label}>
              {t(`steps.${name}`)}
            </AppText>
          </View>
        ) : (
          <AppPressable
            key={name}
            feedback="highlight"
            onPress={() => navigation.navigate(routeName)}
            style={styles.row}
          >
            <Icon name="ellipse-outline" color="textSecondary" />
            <AppText style={styles.label}>{t(`steps.${name}`)}</AppText>
            <Icon name="chevron-forward" size="md" color="textSecondary" />
          </AppPressable>
        ),
      )}
    </Card>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  card: { paddingVertical: spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  label: { flex: 1 },
}));
