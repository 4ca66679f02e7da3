import type { RosterPreview, SuccessorChoice } from '@clubroom/domain';
import { compact } from 'es-toolkit/array/compact';
import { upperFirst } from 'es-toolkit/string/upperFirst';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusText } from '../../../components/common/StatusText';
import { useSuspensionConfirmation } from '../../../components/admin/useSuspensionConfirmation';
import { Button } from '../../../components/common/Button';
import { InlineError } from '../../../components/common/InlineError';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { MAX_BAR_FONT_SCALE } from '../../../theme';
import { showErrorToast } from '../../../utils/toast';
import { useStyles } from './styles';
import type { DepartingEntry } from './useRosterImport';

interface ImportFooterProps {
  preview: RosterPreview;
  selectedEntries: DepartingEntry[];
  error: unknown;
  onImport: (successors: SuccessorChoice[]) => Promise<void>;
}

export function ImportFooter({
  preview,
  selectedEntries,
  error,
  onImport,
}: ImportFooterProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { confirmSuspension, isLoading } = useSuspensionConfirmation();
  const removalCount = selectedEntries.filter(({ outcome }) => outcome === 'removed').length;
  const effects = [
    ['additions', preview.additions.length],
    ['changes', preview.changes.length],
    ['renewals', preview.notices.filter(({ type }) => type === 'renewed').length],
    ['endings', selectedEntries.length - removalCount],
    ['removals', removalCount],
  ] as const;
  const summary = effects
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(`admin.rosterImport.summary.${key}`, { count }))
    .join(', ');

  async function confirmImport(): Promise<void> {
    const [firstEntry] = selectedEntries;
    const suspendedIds = compact(selectedEntries.map(({ memberId }) => memberId));
    const successors = !firstEntry
      ? []
      : await confirmSuspension(suspendedIds, {
          title: t('admin.rosterImport.confirm.title', {
            count: selectedEntries.length,
            name: firstEntry.name ?? firstEntry.email,
          }),
          message: t('admin.rosterImport.confirm.message'),
          confirmLabel: t('admin.rosterImport.confirm.action'),
          isDestructive: true,
        });
    if (successors !== null) await onImport(successors);
  }

  return (
    <View style={styles.footer}>
      <InlineError error={error} />
      <View style={styles.line}>
        <StatusText
          variant="small"
          weight="semibold"

          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.fill}
        >
          {isOnline
            ? upperFirst(summary) || t('admin.rosterImport.nothingToImport')
            : t('common.requiresConnection')}
        </StatusText>
        <Button
          label={t('admin.rosterImport.submit')}
          disabled={!summary || !isOnline}
          isLoading={isLoading}
          onPress={() => confirmImport().catch(showErrorToast)}
        />
      </View>
    </View>
  );
}
