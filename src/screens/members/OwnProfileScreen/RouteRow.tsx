import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common/ListRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsRouteSelected } from '../../../hooks/useIsRouteSelected';
import type { members } from '../../../i18n/en/members';
import { useTheme } from '../../../theme';
import type { IconName } from '../../../types/icon';

interface RouteRowProps {
  routeName: keyof typeof members.ownProfile.routes;
  icon: IconName;
  trailing?: ReactNode;
}

export function RouteRow({ routeName, ...rowProps }: RouteRowProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const navigation = useAppNavigation();
  const isSelected = useIsRouteSelected(routeName);
  return (
    <ListRow
      {...rowProps}
      title={t(`members.ownProfile.routes.${routeName}`)}
      isSelected={isSelected}
      hasChevron={!isLargeText}
      onPress={() => navigation.navigate(routeName)}
    />
  );
}
