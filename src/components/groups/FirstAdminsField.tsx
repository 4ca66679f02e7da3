import type { NewGroup } from '@clubroom/domain';
import { without } from 'es-toolkit/array/without';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMemberLookup } from '../../hooks/members/useMemberLookup';
import { createStyles } from '../../theme';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { InlineError } from '../common/InlineError';
import { ListRow } from '../common/ListRow';
import { MemberPicker } from '../members/MemberPicker';
import { MemberRow } from '../members/MemberRow';

/** The `adminIds` of the form in the enclosing `FormProvider`. */
export function FirstAdminsField({ label, hint }: { label: string; hint: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const getMember = useMemberLookup();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const {
    field: { value: adminIds, onChange },
    fieldState: { error },
  } = useController<NewGroup, 'adminIds'>({ name: 'adminIds' });
  const closePicker = (): void => setIsPickerVisible(false);

  return (
    <View style={styles.field}>
      <AppText variant="small" weight="semibold">
        {label}
      </AppText>
      <Card isPadded={false}>
        {adminIds.map((memberId) => (
          <MemberRow
            key={memberId}
            memberId={memberId}
            action={
              <IconButton
                icon="close"
                label={t('groups.create.removeAdmin', { name: getMember(memberId).displayName })}
                onPress={() => onChange(without(adminIds, memberId))}
              />
            }
          />
        ))}
        <ListRow
          icon="person-add-outline"
          title={t('groups.create.chooseAdmins')}
          subtitle={hint}
          hasChevron
          onPress={() => setIsPickerVisible(true)}
        />
      </Card>
      <InlineError error={error && { code: error.message }} />
      <BottomSheet
        isVisible={isPickerVisible}
        onClose={closePicker}
        title={t('groups.create.chooseAdmins')}
        layout="fill"
      >
        <MemberPicker
          shouldIncludeUnlisted
          selectedIds={adminIds}
          onSelectionChange={onChange}
          submitButton={{ label: t('common.done'), onPress: closePicker }}
        />
      </BottomSheet>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({ field: { gap: spacing.sm } }));
