import {
  countMailingRecipients,
  getMailingPercent,
  isMailingFinished,
  type AdminMailing,
} from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { compact } from 'es-toolkit/array/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { invitationsApi } from '../../../api/invitations.api';
import { useCurrentMailings } from '../../../hooks/admin/useInvitations';
import { useDialogs } from '../../../hooks/useDialogs';
import { useSubscription } from '../../../hooks/useSubscription';
import { showErrorToast } from '../../../utils/toast';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { InlineError } from '../../common/InlineError';
import { Tag } from '../../common/Tag';
import { TransferProgress } from '../../media/TransferProgress';
import { useStyles } from './styles';

const STATE_TINTS = {
  sending: 'blue',
  waiting: 'amber',
  stopped: 'neutral',
  finished: 'green',
} as const;

function getMailingState(mailing: AdminMailing, isQueuePaused: boolean): keyof typeof STATE_TINTS {
  if (mailing.isStopped) return 'stopped';
  if (isMailingFinished(mailing)) return 'finished';
  return isQueuePaused ? 'waiting' : 'sending';
}

export function MailingCard({ mailing }: { mailing: AdminMailing }): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.invitations.progress' });
  const styles = useStyles();
  const { confirm } = useDialogs();
  const isRunning = !mailing.isStopped && !isMailingFinished(mailing);
  const pauseReason = useSubscription(
    invitationsApi.endpoints.getMailQueueState,
    isRunning ? undefined : skipToken,
  ).value?.pauseReason;
  const [stopMailing, { isLoading: isStopping }] = invitationsApi.useStopMailingMutation();
  const state = getMailingState(mailing, !!pauseReason);
  const title = t(`types.${mailing.type}`);
  const { sent, refused, skipped } = mailing.counts;
  const countTexts = compact([
    t('sent', { sentCount: sent, recipientCount: countMailingRecipients(mailing) }),
    refused > 0 && t('refused', { count: refused }),
    skipped > 0 && t('skipped', { count: skipped }),
  ]);

  async function confirmStop(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('stopTitle'),
      message: t('stopMessage'),
      confirmLabel: t('stop'),
      isDestructive: true,
    });
    if (isConfirmed) await stopMailing({ mailingId: mailing.id }).unwrap();
  }

  return (
    <Card style={styles.card}>
      <View style={styles.wrappingLine}>
        <AppText weight="bold" style={styles.title}>
          {title}
        </AppText>
        <Tag label={t(`states.${state}`)} tint={STATE_TINTS[state]} />
      </View>
      <TransferProgress label={title} percent={getMailingPercent(mailing)} color="primaryText" />
      <AppText>{mailing.isListed ? countTexts.join(' · ') : t('preparing')}</AppText>
      {isRunning && (
        <>
          <AppText variant="small" color="textSecondary">
            {t(`hints.${pauseReason ?? 'sending'}`)}
          </AppText>
          <Button
            variant="dangerText"
            label={t('stop')}
            isCompact
            isLoading={isStopping}
            requiresConnection
            onPress={() => confirmStop().catch(showErrorToast)}
            style={styles.action}
          />
        </>
      )}
    </Card>
  );
}

/** One live card for the newest mailing and for each unfinished one. */
export function MailingProgress(): ReactElement {
  const { value: mailings, error, retry } = useCurrentMailings();
  return (
    <>
      <InlineError error={error} onRetry={retry} />
      {mailings?.map((mailing) => (
        <MailingCard key={mailing.id} mailing={mailing} />
      ))}
    </>
  );
}
