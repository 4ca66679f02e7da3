import { isChannelParticipant } from '@clubroom/domain';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';

/** A `Screen` that shows `children` only while the member takes part in `channelId`. */
export function ParticipantScreen({
  channelId,
  children,
  ...screenProps
}: ComponentProps<typeof Screen> & { channelId: string }): ReactElement {
  const { t } = useTranslation();
  const isParticipant = isChannelParticipant(useAccount(), channelId);
  return (
    <Screen {...screenProps}>
      {isParticipant ? (
        children
      ) : (
        <EmptyState icon="lock-closed-outline" title={t('chatInfo.notParticipant')} />
      )}
    </Screen>
  );
}
