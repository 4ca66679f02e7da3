import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import { useRosterEntry } from '../../../hooks/admin/useRoster';
import type { ScreenProps } from '../../../types/navigation';
import { RosterEntryForm } from './RosterEntryForm';

function StoredEntryForm({ entryId }: { entryId: string }): ReactElement {
  const { t } = useTranslation();
  const result = useRosterEntry({ entryId });
  return (
    <AsyncContent
      result={result}
      empty={<EmptyState icon="person-outline" title={t('admin.roster.entry.missing')} />}
    >
      {(entry) => <RosterEntryForm entry={entry} />}
    </AsyncContent>
  );
}

/** Without `entryId`, adds an entry. */
export function RosterEntryFormScreen({ route }: ScreenProps<{ entryId?: string }>): ReactElement {
  const { t } = useTranslation();
  const { entryId } = route.params;
  return (
    <Screen
      title={t(entryId ? 'admin.roster.form.editTitle' : 'admin.roster.add')}
      background="surface"
    >
      {entryId ? <StoredEntryForm entryId={entryId} /> : <RosterEntryForm entry={null} />}
    </Screen>
  );
}
