import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSection } from '../../../components/common/CardSection';
import { ListRow } from '../../../components/common/ListRow';
import { Spinner } from '../../../components/common/Spinner';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { RosterPerson } from '../../../types/RosterPerson';
import { showErrorToast } from '../../../utils/toast';
import { useAccessActions } from './useAccessActions';

export function AccessSection({ person }: { person: RosterPerson }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const actions = useAccessActions(person);
  const isBusy = actions.some(({ isRunning }) => isRunning);
  return (
    <CardSection title={t('admin.roster.entry.access')} isPadded={false}>
      {actions.map(({ label, description, icon, isDestructive, isRunning, onPress }) => (
        <ListRow
          key={label}
          icon={icon}
          title={label}
          subtitle={isOnline ? description : t('common.requiresConnection')}
          trailing={isRunning && <Spinner />}
          isDestructive={isDestructive}
          disabled={!isOnline || isBusy}
          onPress={() => void Promise.resolve(onPress()).catch(showErrorToast)}
        />
      ))}
    </CardSection>
  );
}
