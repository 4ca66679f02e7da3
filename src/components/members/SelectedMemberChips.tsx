import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useMemberLookup } from '../../hooks/members/useMemberLookup';
import { createStyles } from '../../theme';
import { Chip } from '../common/Chip';

interface SelectedMemberChipsProps {
  memberIds: readonly string[];
  onRemove: (memberId: string) => void;
}

/** Lists the latest choice first, so that it is in view. */
export function SelectedMemberChips({
  memberIds,
  onRemove,
}: SelectedMemberChipsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const getMember = useMemberLookup();
  return (
    <FlatList
      horizontal
      data={[...memberIds].reverse()}
      keyExtractor={(memberId) => memberId}
      renderItem={({ item: memberId }) => {
        const name = getMember(memberId).displayName;
        return (
          <View style={styles.chip}>
            <Chip
              label={name}
              aria-label={t('members.picker.remove', { name })}
              trailingIcon="close"
              isSelected
              onPress={() => onRemove(memberId)}
            />
          </View>
        );
      }}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.chips}
    />
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  list: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  chip: { maxWidth: sizes.memberChipMaxWidth },
}));
