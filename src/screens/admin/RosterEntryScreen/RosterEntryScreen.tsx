import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { EmptyState } from '../../../components/common/EmptyState';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { Screen } from '../../../components/common/Screen';
import { useRosterPerson } from '../../../hooks/admin/useRoster';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { ScreenProps } from '../../../types/navigation';
import { AccessSection } from './AccessSection';
import { BadgeSection } from './BadgeSection';
import { EntryDetails } from './EntryDetails';
import { FieldSection } from './FieldSection';
import { GroupSection } from './GroupSection';
import { InvitationSection } from './InvitationSection';

export function RosterEntryScreen({
  route,
}: ScreenProps<{ entryId: string } | { memberId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const result = useRosterPerson(route.params);

  return (
    <Screen title={t('admin.roster.entry.title')}>
      <AsyncContent
        result={result}
        empty={
          <EmptyState
            icon="person-outline"
            title={t('admin.roster.entry.missing')}
            message={t('admin.roster.entry.missingHint')}
            action={{
              label: t('admin.roster.add'),
              onPress: () => navigation.navigate('RosterEntryForm', {}),
            }}
          />
        }
      >
        {(person) => (
          <FormScrollView>
            <EntryDetails person={person} />
            <InvitationSection person={person} />
            {!person.profile && <GroupSection entryId={person.id} />}
            {person.profile && <FieldSection profile={person.profile} />}
            {person.profile && <BadgeSection profile={person.profile} />}
            <AccessSection person={person} />
          </FormScrollView>
        )}
      </AsyncContent>
    </Screen>
  );
}
