import { createDefaultAppearance } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { Screen } from '../../../components/common/Screen';
import { useAppearance } from '../../../hooks/useAppearance';
import { useBrand } from '../../../hooks/useBrand';
import { AppearanceForm } from './AppearanceForm';

export function AppearanceScreen(): ReactElement {
  const { t } = useTranslation();
  const { name } = useBrand();
  const subscription = useAppearance();
  const stored = subscription.value;
  const value = stored === null ? createDefaultAppearance(name) : stored;
  return (
    <Screen title={t('admin.appearance.title')} background="surface">
      <AsyncContent result={{ ...subscription, value }}>
        {(appearance) => <AppearanceForm appearance={appearance} />}
      </AsyncContent>
    </Screen>
  );
}
