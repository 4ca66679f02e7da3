import { getCalendarSubscriptionUrl } from '@clubroom/domain';
import { useTranslation } from 'react-i18next';
import { calendarSubscriptionApi } from '../../../api/calendarSubscription.api';
import { useDialogs } from '../../../hooks/useDialogs';
import { useServices } from '../../../hooks/useServices';
import { useSubscription, type Subscription } from '../../../hooks/useSubscription';
import { showErrorToast, showToast } from '../../../utils/toast';

interface CalendarSubscriptionState {
  /** The value is null while the member has no subscription. */
  url: Subscription<string | null>;
  isSaving: boolean;
  createSubscription: () => void;
  revokeSubscription: () => void;
}

export function useCalendarSubscription(): CalendarSubscriptionState {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const { linkBaseUrl } = useServices().config;
  const { value, ...status } = useSubscription(
    calendarSubscriptionApi.endpoints.getCalendarSubscription,
    undefined,
  );
  const [sendCreation, creation] = calendarSubscriptionApi.useCreateCalendarSubscriptionMutation();
  const [sendRevocation, revocation] =
    calendarSubscriptionApi.useRevokeCalendarSubscriptionMutation();

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('calendarSubscription.revoke.title'),
      message: t('calendarSubscription.revoke.message'),
      confirmLabel: t('calendarSubscription.revoke.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await sendRevocation({}).unwrap();
    showToast(t('calendarSubscription.revoke.done'));
  }

  return {
    url: { ...status, value: value && getCalendarSubscriptionUrl(linkBaseUrl, value.secret) },
    isSaving: creation.isLoading || revocation.isLoading,
    createSubscription: () => void sendCreation({}).unwrap().catch(showErrorToast),
    revokeSubscription: () => void confirmRevocation().catch(showErrorToast),
  };
}
