import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { membersApi } from '../../../api/members.api';
import { AppText } from '../../../components/common/AppText';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { Button } from '../../../components/common/Button';
import { FormScrollView } from '../../../components/common/FormScrollView';
import { InlineError } from '../../../components/common/InlineError';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
import { ProfileFields } from '../../../components/members/ProfileFields';
import { FieldValueInput } from '../../../components/profiles/FieldValueInput';
import { toAsyncResult } from '../../../hooks/toAsyncResult';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { useDialogs } from '../../../hooks/useDialogs';
import { useBrand } from '../../../hooks/useBrand';
import { signOut } from '../../../store/signOut';
import { useStyles } from './styles';
import { TermsField } from './TermsField';
import { useSetupForm } from './useSetupForm';

/** In a shorter window, a fixed footer would leave too little height for the fields. */
const MIN_FIXED_FOOTER_WINDOW_HEIGHT = 640;

/** Returns a function that signs out, after a confirmation if the form `isDirty`. */
function useSetupSignOut(isDirty: boolean): () => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { confirm } = useDialogs();
  return async () => {
    const isConfirmed =
      !isDirty ||
      (await confirm({
        title: t('members.setup.leaveTitle'),
        message: t('common.discard.message'),
        confirmLabel: t('members.ownProfile.signOut'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (isConfirmed) await dispatch(signOut());
  };
}

/** Saving activates the account, and the session gate then replaces this screen with the tabs. */
export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const organizationName = useBrand().name;
  const defaults = toAsyncResult(membersApi.useGetProfileDefaultsQuery({}));
  const { form, prefilledFields, rosterJoinedAt } = useSetupForm(defaults.value);
  const confirmSignOut = useSetupSignOut(form.isDirty);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isFooterFixed = !isKeyboardVisible && height / fontScale >= MIN_FIXED_FOOTER_WINDOW_HEIGHT;

  const footer = (
    <View style={styles.footerContent}>
      <TermsField control={form.control} />
      <InlineError error={form.saveError} onRetry={() => form.submit()} />
      <Button
        label={t('members.setup.submit')}
        disabled={form.isPhotoPending}
        isLoading={form.isSaving}
        requiresConnection
        onPress={() => form.submit()}
      />
    </View>
  );

  return (
    <Screen
      title={t('members.setup.title')}
      subtitle={t('members.setup.welcome', { organizationName })}
      background="surface"
      actions={[
        {
          icon: 'log-out-outline',
          label: t('members.ownProfile.signOut'),
          onPress: confirmSignOut,
        },
      ]}
      footer={isFooterFixed && defaults.value && <View style={styles.footer}>{footer}</View>}
    >
      <AsyncContent result={defaults}>
        {({ prefill }) => (
          <FormScrollView>
            <AppText variant="small" color="textSecondary" isCentered>
              {t('members.setup.introduction')}
            </AppText>
            <ProfileFields form={form} rosterJoinedAt={rosterJoinedAt} />
            {prefilledFields.length > 0 && (
              <AppText variant="small" color="textSecondary">
                {t('assignments.setup.prefilled')}
              </AppText>
            )}
            {prefilledFields.map((field) => (
              <FieldValueInput
                key={field.id}
                control={form.control}
                field={field}
                hasSuggestions={false}
              />
            ))}
            {!!prefill?.groupNames.length && (
              <Notice
                icon="people-outline"
                message={t('assignments.setup.groups', { names: prefill.groupNames.join(', ') })}
              />
            )}
            {!isFooterFixed && footer}
          </FormScrollView>
        )}
      </AsyncContent>
    </Screen>
  );
}
