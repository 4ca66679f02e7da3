import { HOUR_MS } from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { Screen } from '../../../components/common/Screen';
import { TopTabs } from '../../../components/common/TopTabs';
import { useNow } from '../../../hooks/useNow';
import { AutomaticLapseRow } from './AutomaticLapseRow';
import { RenewalActions } from './RenewalActions';
import { RenewalList } from './RenewalList';
import { RENEWAL_STATUSES, useRenewals, type RenewalStatus } from './useRenewals';

export function RenewalsScreen(): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow(HOUR_MS);
  const renewals = useRenewals(nowMs);
  const [status, setStatus] = useState<RenewalStatus>('due');
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const selectedPeople = renewals.value?.[status].filter(({ id }) => selectedIds.has(id)) ?? [];

  return (
    <Screen
      title={t('lifecycle.renewals.title')}
      background="surface"
      footer={<RenewalActions status={status} people={selectedPeople} nowMs={nowMs} />}
    >
      <TopTabs
        tabs={RENEWAL_STATUSES.map((key) => ({
          key,
          label: t(`lifecycle.statuses.${key}`),
          count: renewals.value?.[key].length,
        }))}
        selectedKey={status}
        onSelect={(key) => {
          setStatus(key);
          setSelectedIds(new Set());
        }}
      />
      <AsyncContent result={renewals}>
        {(peopleByStatus) => (
          <RenewalList
            key={status}
            status={status}
            people={peopleByStatus[status]}
            header={
              status === 'overdue' && (
                <AutomaticLapseRow overduePeople={peopleByStatus.overdue} nowMs={nowMs} />
              )
            }
            selectedIds={selectedIds}
            onSelectionChange={setSelectedIds}
            onRefresh={renewals.retry}
          />
        )}
      </AsyncContent>
    </Screen>
  );
}
