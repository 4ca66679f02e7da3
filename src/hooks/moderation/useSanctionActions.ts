import type { SanctionTarget } from '@clubroom/domain';
import { useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { moderationApi } from '../../api/moderation.api';
import type { SheetAction } from '../../context/DialogContext';
import { SanctionContext } from '../../context/SanctionContext';
import { showToast } from '../../utils/toast';
import { useReadMemberName } from '../members/useMemberNames';
import { useAppDispatch } from '../useAppStore';

interface SanctionActions {
  createSanctionAction: (target: SanctionTarget) => SheetAction;
  /** Ends the target's pause. */
  createResumeAction: (target: SanctionTarget) => SheetAction;
}

export function useSanctionActions(): SanctionActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openSanctionSheet = useContext(SanctionContext);
  const readMemberName = useReadMemberName();

  return useMemo(
    () => ({
      createSanctionAction: (target) => ({
        label: t('moderation.sanction.action'),
        icon: 'hand-left-outline',
        isDestructive: true,
        requiresConnection: true,
        onPress: () => openSanctionSheet(target),
      }),
      createResumeAction: (target) => ({
        label: t('moderation.resume.action'),
        icon: 'play-circle-outline',
        requiresConnection: true,
        onPress: async () => {
          await dispatch(moderationApi.endpoints.endGroupPause.initiate(target)).unwrap();
          showToast(t('moderation.resume.done', { name: readMemberName(target.memberId) }));
        },
      }),
    }),
    [t, dispatch, openSanctionSheet, readMemberName],
  );
}
