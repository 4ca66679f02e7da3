import type { SanctionNotice } from '@clubroom/domain';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { moderationApi } from '../../api/moderation.api';
import { useAccount } from '../../hooks/useAccount';
import { useLastDefined } from '../../hooks/useLastDefined';
import { useNow } from '../../hooks/useNow';
import { formatDateTime } from '../../utils/formatDate';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import type { DialogModalProps } from '../common/dialogs/DialogModal';
import { Notice } from '../common/Notice';

/** A sanction can arrive while a modal is open, and iOS would not present a second one. */
function Overlay({
  isVisible,
  title,
  onClose,
  children,
}: PropsWithChildren<DialogModalProps>): ReactElement | null {
  if (!isVisible) return null;
  return (
    <View
      role="dialog"
      accessibilityViewIsModal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}

function NoticeDetails({ type, groupId, reason, isContentRemoved }: SanctionNotice): ReactElement {
  const { t } = useTranslation();
  const endsAt = useAccount().groupPauses[groupId]?.endsAt ?? 0;
  const isPaused = endsAt > useNow();
  return (
    <>
      <Notice
        role="alert"
        tint="amber"
        icon="hand-left-outline"
        message={t('moderation.notice.reason', { reason })}
      />
      {type === 'pause' && isPaused && (
        <AppText color="textSecondary">
          {t('moderation.notice.pauseEnd', { date: formatDateTime(endsAt) })}
        </AppText>
      )}
      {isContentRemoved && (
        <AppText color="textSecondary">{t('moderation.notice.contentRemoved')}</AppText>
      )}
    </>
  );
}

/** Shows the member's sanctions in turn. One that is closed unacknowledged returns at the next launch. */
export function SanctionNoticeSheet(): ReactElement | null {
  const { t } = useTranslation();
  const [closedIds, setClosedIds] = useState<string[]>([]);
  const [acknowledgeSanction] = moderationApi.useAcknowledgeSanctionMutation();
  const openNotice = useAccount().sanctionNotices.find(({ id }) => !closedIds.includes(id));
  const notice = useLastDefined(openNotice);
  if (notice === undefined) return null;

  const closeNotice = (): void => setClosedIds([...closedIds, notice.id]);
  return (
    <BottomSheet
      key={notice.id}
      Container={Overlay}
      isVisible={openNotice !== undefined}
      onClose={closeNotice}
      title={t(`moderation.notice.titles.${notice.type}`, { groupName: notice.groupName })}
      isPadded
    >
      <NoticeDetails {...notice} />
      <Button
        label={t('moderation.notice.confirm')}
        onPress={() => {
          closeNotice();
          void acknowledgeSanction({ sanctionId: notice.id });
        }}
      />
    </BottomSheet>
  );
}
