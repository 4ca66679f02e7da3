import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ActionSheetOptions, SheetAction } from '../../../context/DialogContext';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { createStyles } from '../../../theme';
import { ListRow } from '../ListRow';
import { SelectionMark } from '../SelectionMark';

export interface ActionHandlers {
  onSelect: (action: SheetAction) => void;
  onClose: () => void;
}

export function ActionList({
  header,
  actions,
  onSelect,
  onClose,
}: ActionSheetOptions & ActionHandlers): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  return (
    <>
      {!!header && (
        <View style={actions.length > 0 && styles.header}>
          {typeof header === 'function' ? header(onClose) : header}
        </View>
      )}
      {actions.map((action, index) => {
        const isBlockedOffline = !isOnline && action.requiresConnection === true;
        return (
          <ListRow
            key={index}
            title={action.label}
            subtitle={isBlockedOffline ? t('common.requiresConnection') : action.description}
            icon={action.icon}
            isSelected={action.isSelected}
            trailing={
              action.isSelected !== undefined && (
                <SelectionMark shape="radio" isChecked={action.isSelected} />
              )
            }
            isDestructive={action.isDestructive}
            disabled={isBlockedOffline || action.disabled}
            onPress={() => onSelect(action)}
          />
        );
      })}
    </>
  );
}

const useStyles = createStyles(({ borderWidths, colors, spacing }) => ({
  header: {
    marginBottom: spacing.sm,
    borderBottomWidth: borderWidths.thin,
    borderColor: colors.border,
  },
}));
