import { useTranslation } from 'react-i18next';
import type { IconAction } from '../../../components/common/IconButton';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDialogs } from '../../../hooks/useDialogs';
import { SORT_ORDERS, type DirectoryFilter } from './directoryFilter';

/** Returns the header's actions. New and search results have a fixed order. */
export function useDirectoryActions(
  filter: DirectoryFilter,
  changeFilter: (changes: Partial<DirectoryFilter>) => void,
): IconAction[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showActionSheet } = useDialogs();
  const sortAction: IconAction = {
    icon: 'swap-vertical',
    label: t('directory.sort.title'),
    onPress: () =>
      showActionSheet({
        title: t('directory.sort.title'),
        actions: SORT_ORDERS.map((sortOrder) => ({
          isSelected: sortOrder === filter.sortOrder,
          label: t(`directory.sort.options.${sortOrder}`),
          onPress: () => changeFilter({ sortOrder }),
        })),
      }),
  };
  const codeAction: IconAction = {
    icon: 'qr-code-outline',
    label: t('profiles.code.title'),
    onPress: () => navigation.navigate('MyCode'),
  };
  const isSortable = filter.tab === 'all' && filter.query.trim() === '';
  return isSortable ? [sortAction, codeAction] : [codeAction];
}
