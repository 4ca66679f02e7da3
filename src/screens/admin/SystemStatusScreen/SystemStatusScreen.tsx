import { MINUTE_MS } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { systemStatusApi } from '../../../api/systemStatus.api';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { CardSection } from '../../../components/common/CardSection';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
import { toAsyncResult } from '../../../hooks/toAsyncResult';
import { ServiceRow } from './ServiceRow';

const EXTERNAL_SERVICE_NAMES = ['mail', 'push', 'checkStorage'] as const;

function isExternalService(name: string): name is (typeof EXTERNAL_SERVICE_NAMES)[number] {
  return EXTERNAL_SERVICE_NAMES.some((serviceName) => serviceName === name);
}

export function SystemStatusScreen(): ReactElement {
  const { t } = useTranslation();
  const result = toAsyncResult(
    systemStatusApi.useGetSystemStatusQuery({}, { pollingInterval: MINUTE_MS }),
  );
  const unhealthyCount = (result.value ?? []).filter(
    ({ state }) => state === 'failing' || state === 'overdue',
  ).length;

  return (
    <Screen title={t('admin.systemStatus.title')}>
      <AsyncContent result={result}>
        {(services) => (
          <FormScrollView>
            {unhealthyCount === 0 ? (
              <Notice
                tint="green"
                icon="checkmark-circle-outline"
                message={t('admin.systemStatus.noProblems')}
              />
            ) : (
              <Notice
                tint="red"
                icon="alert-circle-outline"
                message={t('admin.systemStatus.problems', { count: unhealthyCount })}
              />
            )}
            <CardSection title={t('admin.systemStatus.sections.services')} isPadded={false}>
              {services.map(
                (service) =>
                  isExternalService(service.name) && (
                    <ServiceRow
                      key={service.name}
                      service={service}
                      failureEffect={t(`admin.systemStatus.effects.${service.name}`)}
                    />
                  ),
              )}
            </CardSection>
            <CardSection title={t('admin.systemStatus.sections.jobs')} isPadded={false}>
              {services.map(
                (service) =>
                  !isExternalService(service.name) && (
                    <ServiceRow key={service.name} service={service} />
                  ),
              )}
            </CardSection>
          </FormScrollView>
        )}
      </AsyncContent>
    </Screen>
  );
}
