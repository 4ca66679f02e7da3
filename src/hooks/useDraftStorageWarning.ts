import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { selectHasDraftStorageFailed } from '../reducers/drafts.reducer';
import { showToast } from '../utils/toast';
import { useAppSelector } from './useAppStore';

/** Tells the member once when the device stops accepting drafts. */
export function useDraftStorageWarning(): void {
  const { t } = useTranslation();
  const hasStorageFailed = useAppSelector(selectHasDraftStorageFailed);
  useEffect(() => {
    if (hasStorageFailed) showToast(t('auth.draftNotSaved'));
  }, [hasStorageFailed, t]);
}
