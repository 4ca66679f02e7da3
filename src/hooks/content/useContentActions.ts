import { REVISION_RETENTION_DAYS } from '@clubroom/domain';
import { setStringAsync } from 'expo-clipboard';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { feedApi } from '../../api/feed.api';
import type { ConfirmOptions, SheetAction } from '../../context/DialogContext';
import { i18n } from '../../i18n';
import { enqueueOperation } from '../../store/outbox/outboxActions';
import type { AppNavigationProp, StackParamList } from '../../types/navigation';
import { showErrorToast, showToast } from '../../utils/toast';
import { useAppNavigationRef } from '../useAppNavigation';
import { useAppDispatch } from '../useAppStore';
import { useDialogs } from '../useDialogs';

type RemovalName = 'delete' | 'remove';

interface ContentTarget {
  documentPath: string;
  authorId: string;
  /** Null outside groups. */
  groupId: string | null;
  getConfirmation: (name: RemovalName) => Pick<ConfirmOptions, 'title' | 'message' | 'signal'>;
}

export function createCopyAction(text: string): SheetAction {
  return {
    label: i18n.t('common.copy'),
    icon: 'copy-outline',
    onPress: () =>
      setStringAsync(text).then(() => showToast(i18n.t('messages.menu.copied')), showErrorToast),
  };
}

export function createReportAction(
  navigation: AppNavigationProp,
  params: StackParamList['ReportContent'],
): SheetAction {
  return {
    label: i18n.t('common.report'),
    icon: 'flag-outline',
    requiresConnection: true,
    onPress: () => navigation.navigate('ReportContent', params),
  };
}

/** Returns a function that creates the author's Delete, an admin's Remove, and Report. */
export function useContentActions(): (
  target: ContentTarget,
) => Record<RemovalName | 'report', SheetAction> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigationRef = useAppNavigationRef();
  const { confirm } = useDialogs();

  return useCallback(
    ({ documentPath, authorId, groupId, getConfirmation }) => {
      const createRemovalAction = (
        name: RemovalName,
        removeContent: () => Promise<unknown>,
      ): SheetAction => ({
        label: t(`common.${name}`),
        icon: 'trash-outline',
        isDestructive: true,
        requiresConnection: true,
        onPress: async () => {
          const confirmation = getConfirmation(name);
          const revisionNotice = t('common.revisionNotice', { dayCount: REVISION_RETENTION_DAYS });
          const isConfirmed = await confirm({
            ...confirmation,
            message: [confirmation.message, revisionNotice].join('\n\n'),
            confirmLabel: t(`common.${name}`),
            isDestructive: true,
          });
          if (isConfirmed) await removeContent();
        },
      });

      return {
        delete: createRemovalAction('delete', () =>
          dispatch(enqueueOperation({ type: 'deleteContent', payload: { documentPath } })),
        ),
        remove: createRemovalAction('remove', () =>
          dispatch(feedApi.endpoints.removeContent.initiate({ documentPath })).unwrap(),
        ),
        report: createReportAction(navigationRef.current, { documentPath, authorId, groupId }),
      };
    },
    [t, dispatch, navigationRef, confirm],
  );
}
