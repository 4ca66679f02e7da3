import { isSameGroupName, type Group } from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { groupsApi } from '../../../api/groups.api';
import { AppText } from '../../../components/common/AppText';
import { BottomSheet } from '../../../components/common/BottomSheet';
import { Button } from '../../../components/common/Button';
import { InlineError } from '../../../components/common/InlineError';
import { TextField } from '../../../components/common/TextField';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { showToast } from '../../../utils/toast';

interface DeleteGroupSheetProps {
  group: Group;
  isVisible: boolean;
  onClose: () => void;
}

export function DeleteGroupSheet({
  group: { id: groupId, name },
  ...sheetProps
}: DeleteGroupSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [typedName, setTypedName] = useState('');
  const [sendDeletion, { isLoading, error }] = groupsApi.useDeleteGroupMutation();

  async function deleteGroup(): Promise<void> {
    const result = await sendDeletion({ groupId, typedName });
    if (result.error) return;
    navigation.popToTop();
    showToast(t('groups.settings.deletion.done', { name }));
  }

  return (
    <BottomSheet {...sheetProps} title={t('groups.settings.deletion.title', { name })} isPadded>
      <AppText color="textSecondary">{t('groups.settings.deletion.message')}</AppText>
      <TextField
        label={t('groups.settings.deletion.nameLabel')}
        value={typedName}
        onChangeText={setTypedName}
        autoCorrect={false}
      />
      <InlineError error={error} />
      <Button
        label={t('groups.settings.deletion.confirm')}
        variant="danger"
        disabled={!isSameGroupName(name, typedName)}
        isLoading={isLoading}
        requiresConnection
        onPress={deleteGroup}
      />
      <Button label={t('common.cancel')} variant="secondary" onPress={sheetProps.onClose} />
    </BottomSheet>
  );
}
