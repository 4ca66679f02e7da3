import { formatEmail, type ContactKind } from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type TextInputProps } from 'react-native';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { TextField } from '../../../components/common/TextField';
import { CONTACT_ICONS } from '../../../components/profiles/ContactSection';
import type { ProfileForm } from '../../../hooks/members/useProfileForm';
import { useAccount } from '../../../hooks/useAccount';
import { createStyles } from '../../../theme';
import { getErrorMessage } from '../../../utils/getErrorMessage';

const INPUT_PROPS = {
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  email: { inputMode: 'email', autoComplete: 'email' },
  website: { inputMode: 'url', autoComplete: 'url' },
} satisfies Record<ContactKind, TextInputProps>;

/** The switch that shares one detail, and its input while it is on. */
export function ContactInput({
  control,
  kind,
}: Pick<ProfileForm, 'control'> & { kind: ContactKind }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { email } = useAccount();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: `contacts.${kind}` });
  const [retainedText, setRetainedText] = useState(kind === 'email' ? formatEmail(email) : '');

  return (
    <View>
      <SwitchRow
        icon={CONTACT_ICONS[kind]}
        label={t(`profiles.contacts.${kind}.share`)}
        value={value !== null}
        onValueChange={(isShared) => {
          if (value !== null) setRetainedText(value);
          onChange(isShared ? retainedText : null);
        }}
      />
      {value !== null && (
        <View style={styles.input}>
          <TextField
            {...INPUT_PROPS[kind]}
            ref={ref}
            label={t(`profiles.contacts.${kind}.label`)}
            value={value}
            error={error && getErrorMessage({ code: error.message })}
            autoCapitalize="none"
            autoCorrect={false}
            onChangeText={onChange}
            onBlur={onBlur}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  input: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
