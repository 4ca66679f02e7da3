import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from './useAppNavigation';
import { useDialogs } from './useDialogs';

/**
 * Prompts before the screen closes while `isDirty`. Returns `allowLeaving`, which a successful save
 * calls before it navigates.
 */
export function useDiscardPrompt(isDirty: boolean): () => void {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const navigation = useAppNavigation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  return useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
}
